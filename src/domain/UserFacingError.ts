import { translate, type TranslationKey } from '../locales/i18n';

/** A refusal whose cause the owner can act on: a broken rule, a limit or a bad file. */
export class UserFacingError extends Error {
  readonly messageKey: TranslationKey;
  readonly userMessage: string;

  constructor(messageKey: TranslationKey, parameters: Record<string, string | number> = {}) {
    super(`Refused with messageKey ${messageKey} and parameters ${JSON.stringify(parameters)}`);
    this.messageKey = messageKey;
    this.userMessage = translate(messageKey, { replace: parameters }) as string;
  }
}

/** Returns the cause of a `UserFacingError`, or the text of `fallbackKey` for any other error. */
export function getUserMessage(error: unknown, fallbackKey: TranslationKey): string {
  return (error instanceof UserFacingError ? error : new UserFacingError(fallbackKey)).userMessage;
}
