import { screen } from '@testing-library/react-native';

import { fillFields, pressControls } from './interactions';
import { createCustomer, createDebt, createLedger } from './records';
import { renderApp } from './renderApp';

export const BANK_ACCOUNT = {
  bankBin: '970403',
  accountNumber: '0011012345678',
  holderName: 'LE THI BA',
};

/** Nguyễn Thị Mai owes 500.000 ₫. */
export function createDebtorLedger({ customer, ...records } = {}) {
  return createLedger({
    customers: [createCustomer(customer)],
    entries: [createDebt({ note: 'Gạo' })],
    ...records,
  });
}

export async function openDebtor(options = {}) {
  const app = await renderApp({ ledger: createDebtorLedger(), ...options });
  await pressControls('Nguyễn Thị Mai');
  return app;
}

export async function fillPaperRows(rows) {
  for (const [index, [name, amount]] of rows.entries()) {
    if (index >= 3) await pressControls('Thêm dòng');
    await fillFields({
      [`Tên khách, dòng ${index + 1}`]: name,
      [`Số tiền, dòng ${index + 1}`]: amount,
    });
  }
}

/** Fills the order form with one item of 150.000 ₫. */
export async function fillNewOrder() {
  await pressControls('Đơn hàng', 'Thêm đơn hàng');
  await fillFields({
    'Tên khách': 'Đỗ Lan',
    'Tên sản phẩm, món 1': 'Cà phê',
    'Đơn giá, món 1': '150.000',
  });
}

export async function enterManualRevenue(text) {
  await pressControls('Thuế', 'Tự nhập');
  await fillFields({ 'Doanh thu': text });
}

export async function deleteAllData(word = 'XOA') {
  await pressControls('Xoá toàn bộ dữ liệu');
  await fillFields({ 'Gõ XOA để xác nhận': word });
  await pressControls('Xoá hết');
}

/** Presses `choices` between the amount and the save button. */
export async function recordSale(amount, ...choices) {
  await pressControls(
    'Ghi doanh thu',
    ...String(amount).match(/000|\d/g),
    ...choices,
    /^Lưu [\d.]+\s₫$/,
  );
}

export function restartApp({ backend }) {
  screen.unmount();
  return renderApp({ backend });
}

export async function openSettings(options = {}) {
  const app = await renderApp({ ledger: createDebtorLedger(), ...options });
  await pressControls('Cài đặt');
  return app;
}
