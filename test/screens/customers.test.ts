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
  queryControl,
} from '../support/interactions';
import { createCustomer, createDebt, createLedger } from '../support/records';
import { renderApp } from '../support/renderApp';

const SEARCH = 'Tìm tên hoặc số điện thoại';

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
  async function saveNamesake(texts = {}) {
    const app = await renderApp({ ledger: createDebtorLedger() });
    await pressControls('Thêm khách');
    await fillFields({ 'Tên khách': 'nguyen thi mai', ...texts });
    await pressControls('Lưu khách');
    return app;
  }

  test('offers the existing customer', async () => {
    await saveNamesake();

    await pressControls('0900 000 001 · Còn nợ 500.000 ₫');

    await expectLabelledAmount('Còn nợ: 500.000 ₫');
  });

  test('offers to add the typed debt and note to the existing customer', async () => {
    await saveNamesake({ 'Nợ cũ': '120k', 'Ghi chú': 'Đầu hẻm' });

    await pressControls('0900 000 001 · Còn nợ 500.000 ₫', 'Thêm vào khách này');

    await expectLabelledAmount('Còn nợ: 620.000 ₫');
    await expectText('Đầu hẻm');
  });

  test('can open the existing customer without the typed debt', async () => {
    await saveNamesake({ 'Nợ cũ': '120k' });

    await pressControls('0900 000 001 · Còn nợ 500.000 ₫', 'Không thêm, chỉ mở khách');

    await expectLabelledAmount('Còn nợ: 500.000 ₫');
  });

  test('still allows a second customer of that name', async () => {
    const { readStoredLedger } = await saveNamesake();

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

test('deleting a customer returns to the overview', async () => {
  await openDebtor();

  await pressControls('Tuỳ chọn khác', 'Xoá khách', 'Xoá khách');

  await expectLabelledAmount('Tổng tiền khách nợ: 0 ₫');
});

test('undo restores the debt of a deleted customer', async () => {
  await openDebtor();

  await pressControls('Tuỳ chọn khác', 'Xoá khách', 'Xoá khách', 'Hoàn tác');

  await expectLabelledAmount('Tổng tiền khách nợ: 500.000 ₫');
});

test('tapping the phone number dials its digits only', async () => {
  const { links } = await openDebtor({
    ledger: createDebtorLedger({ customer: { phone: '*0900 000 001#' } }),
  });

  await pressControls(/^Gọi /);

  expect(links.openUrl).toHaveBeenCalledWith('tel:0900000001');
});

describe('an overview with a debtor, an overdue debtor and a settled customer', () => {
  const NAMES = ['Đặng Thuỷ', 'Trần Bình', 'Đỗ Lan'];

  beforeEach(() => {
    const customers = [
      createCustomer({ id: 'owing', name: 'Đặng Thuỷ' }),
      createCustomer({ id: 'overdue', name: 'Trần Bình', phone: null, dueDay: '2027-01-07' }),
      createCustomer({ id: 'settled', name: 'Đỗ Lan', phone: null }),
    ];
    return renderApp({
      ledger: createLedger({
        customers,
        entries: [createDebt({ customerId: 'owing' }), createDebt({ customerId: 'overdue' })],
      }),
    });
  });

  test('lists only debtors at first', () => {
    expect(NAMES.filter(queryControl)).toEqual(['Đặng Thuỷ', 'Trần Bình']);
  });

  test('lists everyone under "Tất cả"', async () => {
    await pressControls('Tất cả (3)');

    expect(NAMES.filter(queryControl)).toEqual(NAMES);
  });

  test.each(['dang', 'thuy', '+84 900 000 001'])('finds a customer by "%s"', async (query) => {
    await fillFields({ [SEARCH]: query });

    expect(NAMES.filter(queryControl)).toEqual(['Đặng Thuỷ']);
  });

  test('finds a paid-up customer while the filter is "Còn nợ"', async () => {
    await fillFields({ [SEARCH]: 'lan' });

    expect(NAMES.filter(queryControl)).toEqual(['Đỗ Lan']);
  });

  test('counts the customer to remind', async () => {
    expect(await findControl('Nhắc nợ (1)')).toBeOnTheScreen();
  });

  test('marks the customer who is overdue', async () => {
    expect(await findControl('Trần Bình')).toHaveTextContent(/Quá hạn 3 ngày/);
  });
});

test('a promise for today shows on the overview row', async () => {
  await openDebtor();

  await pressControls('Tuỳ chọn khác', 'Hẹn trả');
  await pickDate('10/01/2027');
  await pressControls('Quay lại');

  expect(await findControl('Nguyễn Thị Mai')).toHaveTextContent(/Hẹn hôm nay/);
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

test('deleting a customer says which credit sales leave the revenue', async () => {
  const settings = { areCreditSalesInCounterTotals: false };
  await openDebtor({ ledger: createDebtorLedger({ settings }) });

  await pressControls('Tuỳ chọn khác', 'Xoá khách');

  await expectText(/500.000 ₫ tiền bán thiếu cũng bị bỏ khỏi doanh thu/);
});

test('deleting a customer who owes says how much', async () => {
  await openDebtor();

  await pressControls('Tuỳ chọn khác', 'Xoá khách');

  await expectText(/^Khách còn nợ 500.000 ₫/);
});
