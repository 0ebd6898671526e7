import { screen, waitFor } from '@testing-library/react-native';

import { listTaxEstimates } from '../../src/domain/tax/savedEstimates';
import { readSpreadsheetRows } from '../../src/files/spreadsheet';
import { createDebtorLedger, enterManualRevenue } from '../support/flows';
import {
  expectLabelledAmount,
  expectText,
  fill,
  fireAndSettle,
  press,
} from '../support/interactions';
import { createSale } from '../support/records';
import { renderApp } from '../support/renderApp';

const LEDGER = createDebtorLedger({
  orders: [createSale(1_200_000_000, '2027-01-05T03:00:00.000Z')],
});
const VAT_SWITCH = 'Giảm 20% thuế GTGT';

async function openTax() {
  const app = await renderApp({ ledger: LEDGER });
  await press('Thuế');
  return app;
}

test('switching to manual entry starts from the order revenue', async () => {
  await openTax();

  await press('Tự nhập');

  expect(screen.getByLabelText('Doanh thu')).toHaveDisplayValue('1.200.000.000');
});

test('the result follows the sector', async () => {
  await openTax();

  await press(/^Ngành nghề/, /Quán ăn, quán nước/);

  await expectLabelledAmount('Thuế GTGT: 36.000.000 ₫');
});

test('the sector and the method are remembered', async () => {
  const { readStoredLedger } = await openTax();

  await press(/^Ngành nghề/, /^Dịch vụ/, 'Theo thu nhập');

  expect((await readStoredLedger()).settings).toMatchObject({
    taxSector: 'services',
    taxMethod: 'income',
  });
});

test('the bar says how far the revenue is from the threshold', async () => {
  await openTax();

  await expectText('Đã vượt 200.000.000 ₫ so với ngưỡng miễn thuế 1.000.000.000 ₫');
});

test('credit sales are offered as other revenue', async () => {
  await openTax();

  await press('Doanh thu khác', 'Điền số này');

  await expectLabelledAmount('Thuế GTGT: 12.005.000 ₫');
});

test('with costs entered, a line names the cheaper method', async () => {
  await openTax();
  await press('Theo thu nhập');

  await fill({ 'Chi phí được trừ': '1.100.000.000' });

  await expectText('Tính theo doanh thu ít hơn 9.800.000 ₫ so với theo thu nhập.');
});

test.each([
  ['2.700.000', 'Còn phải nộp: 10.000.000 ₫'],
  ['15.000.000', 'Có thể được hoàn: 2.300.000 ₫'],
])('withheld tax of %s gives "%s"', async (text, expected) => {
  await openTax();
  await press('Thuế sàn và giảm thuế');

  await fill({ 'Thuế sàn đã khấu trừ': text });

  await expectLabelledAmount(expected);
});

test('the VAT switch lowers the VAT of 2026', async () => {
  await renderApp();
  await enterManualRevenue('1.200.000.000');
  await press('Thuế sàn và giảm thuế');

  await fireAndSettle(screen.getByLabelText(VAT_SWITCH), 'valueChange', true);

  await expectLabelledAmount('Thuế GTGT: 9.600.000 ₫');
});

test('2027 has no VAT switch', async () => {
  await openTax();

  await press('Thuế sàn và giảm thuế');

  expect(screen.queryByLabelText(/^Giảm .* thuế GTGT$/)).toBeNull();
});

test('an annual revenue below the quarter shows a message and no result', async () => {
  await openTax();
  await press(/^Kỳ tính thuế/, 'Quý 1');

  await fill({ 'Doanh thu cả năm': '5' });

  await expectText(/không được nhỏ hơn doanh thu quý/);
  expect(screen.queryByLabelText(/^Thuế ước tính/)).toBeNull();
});

test('an amount typed for one period does not carry over to another', async () => {
  await renderApp();
  await enterManualRevenue('1.200.000.000');

  await press(/^Kỳ tính thuế/, 'Quý 1');

  expect(screen.getByLabelText('Doanh thu')).toHaveDisplayValue('');
});

test('a saved estimate keeps its figures after the orders change', async () => {
  await openTax();
  await press(
    'Lưu ước tính',
    'Đơn hàng',
    'DH0001',
    'Về Đang giao',
    'Chuyển về Đang giao',
    'Quay lại',
  );

  await press('Thuế', 'Cả năm 2027');

  await expectLabelledAmount('Thuế ước tính: 12.700.000 ₫');
  await expectLabelledAmount('Bảng quy định: 2027.1');
});

test('a saved estimate can be deleted', async () => {
  const { readStoredLedger } = await openTax();

  await press('Lưu ước tính', 'Cả năm 2027', 'Xoá ước tính', 'Xoá ước tính');

  expect(listTaxEstimates(await readStoredLedger())).toEqual([]);
});

test('the revenue book totals the figure on screen', async () => {
  const { getSharedFile } = await openTax();

  await press('Doanh thu khác', 'Điền số này', 'Xuất sổ doanh thu', 'Tạo tệp Excel');

  const { bytes } = await waitFor(getSharedFile);
  expect(await readSpreadsheetRows(new Uint8Array(bytes))).toContainEqual([
    '',
    'Tổng cộng',
    '1200500000',
  ]);
});

test('the header of the revenue book is remembered', async () => {
  const { getSharedFile } = await openTax();
  await press('Xuất sổ doanh thu');
  await fill({ 'Mã số thuế': '0123456789' });
  await press('Tạo tệp Excel');
  await waitFor(getSharedFile);

  await press('Xuất sổ doanh thu');

  expect(screen.getByLabelText('Mã số thuế')).toHaveDisplayValue('0123456789');
});
