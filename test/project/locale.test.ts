import { translate } from '../../src/locales/i18n';

test.each(['{{amount}}', '$t(common.today)', '$& <b>', '{{- name}}'])(
  'the name %s stays text in a translation',
  (shopName) => {
    expect(translate('collection.reminder.message', { shopName, amount: '5' })).toContain(
      `còn thiếu ${shopName} 5.`,
    );
  },
);
