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
