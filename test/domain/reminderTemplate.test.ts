import {
  deriveTemplate,
  fillTemplate,
  findTemplateError,
} from '../../src/domain/debts/reminders/template';

describe('a template', () => {
  const values = { 'tên khách': 'Chị Ba (bún)', 'số tiền': '500.000 ₫', 'tên tiệm': 'Tiệm Út' };
  const source = { template: '{tên khách} thiếu {số tiền}', values, customerName: 'Chị Ba (bún)' };

  test('is filled whatever the accents and the case of a placeholder', () => {
    expect(fillTemplate('{So Tien}', values)).toBe('500.000 ₫');
  });

  test('does not fill a placeholder inside a value', () => {
    expect(fillTemplate('{a}', { a: '{b} $&', b: 'x' })).toBe('{b} $&');
  });

  test.each([
    ['that is blank', ' ', 'collection.reminder.errors.blank'],
    ['with an unknown placeholder', 'Chào {ai}', 'collection.reminder.errors.placeholder'],
    ['of 1,001 characters', 'a'.repeat(1_001), 'common.validation.tooLong'],
  ])('%s is refused', (_name, template, key) => {
    expect(findTemplateError(template, values)).toMatchObject({ key });
  });

  test('is derived from an edited message', () => {
    expect(deriveTemplate('Chị Ba (bún) ơi, gửi Tiệm Út 500.000 ₫ trước 15/1 nha', source)).toBe(
      '{tên khách} ơi, gửi {tên tiệm} {số tiền} trước 15/1 nha',
    );
  });

  test.each([
    'Ba ơi, còn 500.000 ₫ nha',
    'Còn 500k nha',
    'Còn 1.500.000 ₫',
    'Còn 500000',
    'Còn 500 nha',
  ])('is not derived from %j, which is about one customer', (message) => {
    expect(deriveTemplate(message, source)).toBeNull();
  });
});
