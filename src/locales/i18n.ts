import { createInstance, type ParseKeys } from 'i18next';

import cash from './areas/cash.json';
import controls from './areas/controls.json';
import counter from './areas/counter.json';
import couriers from './areas/couriers.json';
import marketplace from './areas/marketplace.json';
import messages from './areas/messages.json';
import orders from './areas/orders.json';
import paper from './areas/paper.json';
import platforms from './areas/platforms.json';
import reminders from './areas/reminders.json';
import safety from './areas/safety.json';
import suppliers from './areas/suppliers.json';
import tax from './areas/tax.json';
import vi from './vi.json';

export type Translations = typeof vi &
  typeof cash &
  typeof controls &
  typeof counter &
  typeof couriers &
  typeof marketplace &
  typeof messages &
  typeof orders &
  typeof paper &
  typeof platforms &
  typeof reminders &
  typeof safety &
  typeof suppliers &
  typeof tax;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translations };
  }
}

export type TranslationKey = ParseKeys;

// Never pass a `count` parameter: i18next would use Intl.PluralRules, which Hermes lacks.
export const i18n = createInstance();

void i18n.init({
  lng: 'vi',
  resources: { vi: { translation: vi } },
  initAsync: false,
  // The output goes to <Text> and plain-text messages, never to HTML.
  interpolation: { escapeValue: false },
});

for (const area of [
  cash,
  controls,
  counter,
  couriers,
  marketplace,
  messages,
  orders,
  paper,
  platforms,
  reminders,
  safety,
  suppliers,
  tax,
]) {
  i18n.addResourceBundle('vi', 'translation', area, true, true);
}

/** For code outside React. Components call `useTranslation`. */
export const translate = i18n.t;
