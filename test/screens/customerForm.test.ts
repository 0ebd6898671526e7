import { screen } from '@testing-library/react-native';

import { createContactStandIn } from '../../dev/standIns/contacts';
import { countRecords } from '../../src/domain/ledger/records';
import { createDebtorLedger, openDebtor } from '../support/flows';
import {
  expectLabelledAmount,
  expectText,
  fillFields,
  findControl,
  pickDate,
  pressControls,
} from '../support/interactions';
import { renderApp } from '../support/renderApp';

test('saving a customer with an opening balance leads to the detail', async () => {
  await renderApp();
  await pressControls('Thêm khách');
  await fillFields({ 'Tên khách': 'Đỗ Lan', 'Nợ cũ': '645k' });

  await pressControls('Lưu khách');

  await expectLabelledAmount('Còn nợ: 645.000 ₫');
});

test('an opening balance is dated with the picked day', async () => {
  await renderApp();
  await pressControls('Thêm khách');
  await fillFields({ 'Tên khách': 'Đỗ Lan', 'Nợ cũ': '645k' });

  await pressControls(/^Ngày ghi nợ cũ/);
  await pickDate('01/12/2026');
  await pressControls('Lưu khách');

  await expectText('Thứ Ba, 01/12/2026');
});

test.each(['Nguyê', 'Nguyễn ', 'Nguyễn'.normalize('NFD')])(
  'the name field shows %j exactly as typed',
  async (text) => {
    await renderApp();
    await pressControls('Thêm khách');

    await fillFields({ 'Tên khách': text });

    expect(screen.getByLabelText('Tên khách').props.value).toBe(text);
  },
);

test.each([
  [{ 'Tên khách': ' ' }, 'Chưa có tên khách'],
  [{ 'Tên khách': 'a'.repeat(81) }, 'Dài quá, tối đa 80 ký tự'],
  [{ 'Số điện thoại': '0900' }, 'Số điện thoại cần có từ 8 đến 15 chữ số'],
  [{ 'Nợ cũ': '12,5' }, 'Không đọc được số tiền. Ví dụ: 250.000'],
])('the form refuses %j at the field', async (texts, message) => {
  await renderApp();
  await pressControls('Thêm khách');

  await fillFields(texts);
  await pressControls('Lưu khách');

  await expectText(message);
});

test('a contact with several numbers fills the first', async () => {
  await renderApp();

  await pressControls('Thêm khách', 'Chọn từ danh bạ');
  expect(screen.getByLabelText('Số điện thoại')).toHaveDisplayValue('0900 000 011');
});

test('another number of the contact can be picked', async () => {
  await renderApp();

  await pressControls('Thêm khách', 'Chọn từ danh bạ', '0900 000 012');

  expect(screen.getByLabelText('Số điện thoại')).toHaveDisplayValue('0900 000 012');
});

test('a permanent denial of contacts links to the system settings', async () => {
  const contacts = {
    ...createContactStandIn({ status: 'denied', canAskAgain: false }),
    openSystemSettings: jest.fn(async () => undefined),
  };
  await renderApp({ contacts });

  await pressControls('Thêm khách', 'Chọn từ danh bạ', 'Mở cài đặt của máy');

  expect(contacts.openSystemSettings).toHaveBeenCalledTimes(1);
});

test('cancelling the contact picker says that the fields can be typed', async () => {
  await renderApp({ contacts: createContactStandIn({ status: 'cancelled' }) });

  await pressControls('Thêm khách', 'Chọn từ danh bạ');

  await expectText(/^Chưa chọn ai từ danh bạ/);
});

describe('adding a customer whose name exists', () => {
  async function saveDuplicateName(texts = {}) {
    const app = await renderApp({ ledger: createDebtorLedger() });
    await pressControls('Thêm khách');
    await fillFields({ 'Tên khách': 'nguyen thi mai', ...texts });
    await pressControls('Lưu khách');
    return app;
  }

  test('offers the existing customer', async () => {
    await saveDuplicateName();

    await pressControls('0900 000 001 · Còn nợ 500.000 ₫');

    await expectLabelledAmount('Còn nợ: 500.000 ₫');
  });

  test('offers to add the typed debt and note to the existing customer', async () => {
    await saveDuplicateName({ 'Nợ cũ': '120k', 'Ghi chú': 'Đầu hẻm' });

    await pressControls('0900 000 001 · Còn nợ 500.000 ₫', 'Thêm vào khách này');

    await expectLabelledAmount('Còn nợ: 620.000 ₫');
    await expectText('Đầu hẻm');
  });

  test('can open the existing customer without the typed debt', async () => {
    await saveDuplicateName({ 'Nợ cũ': '120k' });

    await pressControls('0900 000 001 · Còn nợ 500.000 ₫', 'Không thêm, chỉ mở khách');

    await expectLabelledAmount('Còn nợ: 500.000 ₫');
  });

  test('still allows a second customer of that name', async () => {
    const { readStoredLedger } = await saveDuplicateName();

    await pressControls('Vẫn thêm khách mới');

    expect(countRecords((await readStoredLedger()).customers)).toBe(2);
  });
});

test('leaving the form with unsaved input asks first', async () => {
  await renderApp();
  await pressControls('Thêm khách');
  await fillFields({ 'Tên khách': 'Lan' });

  await pressControls('Quay lại');

  await expectText('Bỏ phần đang nhập?');
});

test('discarding the form adds no customer', async () => {
  await renderApp();
  await pressControls('Thêm khách');
  await fillFields({ 'Tên khách': 'Lan' });

  await pressControls('Quay lại', 'Bỏ, không lưu');

  await expectText('Chưa có khách nợ');
});

test('an edit returns to the detail with the new name', async () => {
  await openDebtor();
  await pressControls('Tuỳ chọn khác', 'Sửa thông tin khách');

  await fillFields({ 'Tên khách': 'Chị Mai' });
  await pressControls('Lưu khách');

  expect(screen.getByRole('heading', { name: 'Chị Mai' })).toBeOnTheScreen();
});

test.each([
  ['Lưu là 350.000 ₫', 'Còn nợ: 350.000 ₫'],
  ['Đúng 350 ₫, lưu luôn', 'Còn nợ: 350 ₫'],
])('an opening balance below 1.000 ₫ is saved after the answer "%s"', async (answer, expected) => {
  await renderApp();
  await pressControls('Thêm khách');
  await fillFields({ 'Tên khách': 'Đỗ Lan', 'Nợ cũ': '350' });

  await pressControls('Lưu khách', answer);

  await expectLabelledAmount(expected);
});

test('the date picker refuses a day before 2000', async () => {
  await renderApp();
  await pressControls('Thêm khách', /^Ngày ghi nợ cũ/);

  await fillFields({ 'Ngày/tháng/năm': '31/12/1999' });

  expect(await findControl('Xong')).toBeDisabled();
});

test('picking a contact on the edit form changes only the phone', async () => {
  await openDebtor();

  await pressControls('Tuỳ chọn khác', 'Sửa thông tin khách', 'Chọn từ danh bạ');

  expect(screen.getByLabelText('Tên khách')).toHaveDisplayValue('Nguyễn Thị Mai');
  expect(screen.getByLabelText('Số điện thoại')).toHaveDisplayValue('0900 000 011');
});
