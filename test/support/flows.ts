import { screen } from '@testing-library/react-native';

import { fill, press } from './interactions';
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
  await press('Nguyễn Thị Mai');
  return app;
}

export async function fillPaperRows(rows) {
  for (const [index, [name, amount]] of rows.entries()) {
    if (index >= 3) await press('Thêm dòng');
    await fill({ [`Tên khách, dòng ${index + 1}`]: name, [`Số tiền, dòng ${index + 1}`]: amount });
  }
}

/** Fills the order form with one item of 150.000 ₫. */
export async function fillNewOrder() {
  await press('Đơn hàng', 'Thêm đơn hàng');
  await fill({
    'Tên khách': 'Đỗ Lan',
    'Tên sản phẩm, món 1': 'Cà phê',
    'Đơn giá, món 1': '150.000',
  });
}

export async function enterManualRevenue(text) {
  await press('Thuế', 'Tự nhập');
  await fill({ 'Doanh thu': text });
}

export async function deleteAllData(word = 'XOA') {
  await press('Xoá toàn bộ dữ liệu');
  await fill({ 'Gõ XOA để xác nhận': word });
  await press('Xoá hết');
}

/** Presses `choices` between the amount and the save button. */
export async function recordSale(amount, ...choices) {
  await press('Ghi doanh thu', ...String(amount).match(/000|\d/g), ...choices, /^Lưu [\d.]+\s₫$/);
}

export function restartApp({ backend }) {
  screen.unmount();
  return renderApp({ backend });
}
