import { createInstance, type ParseKeys } from 'i18next';

import vi from './vi.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof vi };
  }
}

export type TranslationKey = ParseKeys;

// Never pass a `count` parameter: i18next would use Intl.PluralRules, which Hermes lacks.
export const i18n = createInstance();

void i18n.init({
  lng: 'vi',
  resources: { vi: { translation: vi } },
  initAsync: false,
  // Stating the separators spares a check of each key, which is half of a translation's time.
  nsSeparator: false,
  keySeparator: '.',
  // The output goes to <Text> and plain-text messages, never to HTML.
  interpolation: { escapeValue: false },
});

/** For code outside React. Components call `useTranslation`. */
export const translate = i18n.t;
