import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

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
import { createCustomer, createDebt, createOrder, createPayment, NOW } from '../support/records';

function openOneOfTwoCustomers() {
  return openDebtor({
    ledger: createDebtorLedger({
      customers: [createCustomer(), createCustomer({ id: 'lan', name: 'Đỗ Lan', phone: null })],
      entries: [createDebt(), createDebt({ customerId: 'lan', amount: 70_000 })],
    }),
  });
}

describe('deleting a debt that has a write-off', () => {
  const NOTICE = /Bỏ 5.000 ₫ đã bớt nợ/;

  beforeEach(async () => {
    const entries = [
      createDebt({ amount: 105_000 }),
      createPayment({ amount: 5_000, isWriteOff: true, occurredAt: NOW }),
    ];
    await openDebtor({ ledger: createDebtorLedger({ entries }) });
    await pressControls('+105.000 ₫', 'Xoá');
  });

  test('says first that the write-off is removed too', () => expectText(NOTICE));

  test('leaves no credit', async () => {
    await pressControls('Xoá khoản');

    await expectLabelledAmount('Còn nợ: 0 ₫');
  });

  test('says afterwards that the write-off is removed too', async () => {
    await pressControls('Xoá khoản');

    await expectText(NOTICE);
  });
});

test('a write-off above the balance is refused in the sheet', async () => {
  await openDebtor();

  await pressControls('Tuỳ chọn khác', 'Bớt nợ', '6', '0', '0', '000');

  await expectText('Không bớt được nhiều hơn số còn nợ');
});

test('a payment dated before the opening balance offers to move that date back', async () => {
  await openDebtor({ ledger: createDebtorLedger({ entries: [createDebt({ type: 'opening' })] }) });
  await pressControls('Thu tiền', '5', '000', 'Ngày: Hôm nay');
  await pickDate('20/12/2026');

  await pressControls('Thu 5.000 ₫', 'Lùi nợ cũ về 20/12/2026');

  expect(await findControl('−5.000 ₫')).toHaveTextContent(/Còn nợ 495.000 ₫/);
});

test('a debt from an order is edited without a keypad', async () => {
  await openDebtor({
    ledger: createDebtorLedger({
      orders: [createOrder({ id: 'order1', status: 'completed' })],
      entries: [createDebt({ amount: 150_000, orderId: 'order1' })],
    }),
  });

  await pressControls('+150.000 ₫', 'Sửa');

  await expectText(/giữ đúng số tiền của đơn/);
  expect(queryControl('000')).toBeNull();
});

test('a debt can become a payment', async () => {
  await openDebtor();

  await pressControls('+500.000 ₫', 'Đổi thành Thu tiền', 'Đổi thành Thu tiền');

  await expectLabelledAmount('Khách trả dư: −500.000 ₫');
});

test('an entry moves to another customer', async () => {
  await openOneOfTwoCustomers();

  await pressControls('+500.000 ₫', 'Chuyển sang khách khác', 'Đỗ Lan', 'Chuyển sang khách này');
  await pressControls('Quay lại');

  expect(await findControl('Đỗ Lan')).toBeOnTheScreen();
  await expectLabelledAmount('Tổng tiền khách nợ: 570.000 ₫');
  await expectText('1 khách còn nợ');
});

describe('merging two customers', () => {
  beforeEach(async () => {
    await openOneOfTwoCustomers();
    await pressControls('Tuỳ chọn khác', 'Gộp với khách khác', 'Đỗ Lan');
  });

  test('previews the merged balance', () => expectLabelledAmount('Còn nợ: 570.000 ₫'));

  test('leads to the merged customer', async () => {
    await pressControls('Gộp thành một khách');

    expect(screen.getByRole('heading', { name: 'Đỗ Lan' })).toBeOnTheScreen();
  });

  test('can keep the other name', async () => {
    await pressControls('Nguyễn Thị Mai', 'Gộp thành một khách');

    expect(screen.getByRole('heading', { name: 'Nguyễn Thị Mai' })).toBeOnTheScreen();
  });

  test('can be undone', async () => {
    await pressControls('Gộp thành một khách', 'Hoàn tác', 'Quay lại');

    await expectText('2 khách còn nợ');
  });
});

test('renaming onto an existing customer offers to merge', async () => {
  await openOneOfTwoCustomers();
  await pressControls('Tuỳ chọn khác', 'Sửa thông tin khách');
  await fillFields({ 'Tên khách': 'do lan' });

  await pressControls('Lưu khách', 'Đỗ Lan', 'Gộp thành một khách', 'Quay lại');

  await expectText('1 khách còn nợ');
});

test('the toast names the customer', async () => {
  await openDebtor();

  await pressControls('Thu tiền', '5', '000', 'Thu 5.000 ₫');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Đã thu 5.000\u00a0₫, Nguyễn Thị Mai',
  );
});
