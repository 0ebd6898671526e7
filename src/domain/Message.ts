import type { TranslationKey } from '../locales/i18n';

export interface MessageValues {
  readonly [name: string]: number | Localizable;
}

/** Text for the owner, before translation. `formatMessage` turns it into a string. */
export type Message = {
  readonly key: TranslationKey;
  readonly values?: MessageValues;
};

/** A string is final text, such as a name, a formula or a translation. */
export type Localizable = Message | string;
