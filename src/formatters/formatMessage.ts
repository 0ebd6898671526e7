import type { Localizable } from '../domain/Message';
import { UserFacingError } from '../domain/UserFacingError';
import { translate, type TranslationKey } from '../locales/i18n';

export function formatMessage(message: Localizable): string {
  if (typeof message === 'string') return message;
  const { key, values = {} } = message;
  const replacements = Object.entries(values).map(([name, value]) => [
    name,
    typeof value === 'object' ? formatMessage(value) : value,
  ]);
  return translate(key, { replace: Object.fromEntries(replacements) }) as string;
}

/** Returns the cause of a `UserFacingError`, or the text of `fallbackKey` for any other error. */
export function formatError(error: unknown, fallbackKey: TranslationKey): string {
  return formatMessage(error instanceof UserFacingError ? error : { key: fallbackKey });
}
