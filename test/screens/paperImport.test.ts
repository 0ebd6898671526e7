import { screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { createDebtorLedger, fillPaperRows } from '../support/flows';
import {
  expectLabelledAmount,
  expectText,
  fillFields,
  fireAndSettle,
  pickDate,
  pressControls,
} from '../support/interactions';
import { renderApp } from '../support/renderApp';

async function openImport(options) {
  const app = await renderApp(options);
  await pressControls('Nhập từ sổ giấy');
  return app;
}

async function pasteLines(text) {
  await pressControls('Dán danh sách');
  await fillFields({ 'Danh sách khách nợ': text });
  await pressControls('Đưa vào bảng');
}

test('fully blank rows are ignored', async () => {
  const { readStoredLedger } = await openImport();
  await fillPaperRows([
    ['', ''],
    ['Mai', '250000'],
  ]);

  await pressControls('Lưu tất cả');

  const { debtEntries } = await readStoredLedger();
  expect([...debtEntries.values()].map((group) => [...group.values()])).toMatchObject([
    [{ type: 'opening', amount: 250_000 }],
  ]);
});

test.each([
  ['Tên khách, dòng 1', 'Số điện thoại, dòng 1'],
  ['Số điện thoại, dòng 1', 'Số tiền, dòng 1'],
  ['Số tiền, dòng 1', 'Tên khách, dòng 2'],
  ['Số tiền, dòng 3', 'Tên khách, dòng 4'],
])('the return key moves from %s to %s', async (label, nextLabel) => {
  await openImport();

  await fireAndSettle(screen.getByLabelText(label), 'submitEditing');

  expect(TextInput.prototype.focus.mock.contexts.at(-1).props['aria-label']).toBe(nextLabel);
});

test('pasted lines become rows that can be saved', async () => {
  await openImport();

  await pasteLines('Chị Mai 0900000001 250k\nChú Tư: 1tr2');
  await pressControls('Lưu tất cả');

  await expectLabelledAmount('Tổng tiền khách nợ: 1.450.000 ₫');
});

test('a flagged line shows its original text and the cause', async () => {
  await openImport();

  await pasteLines('Chị Mai 250k (đã trả)');

  await expectText('Dòng gốc: “Chị Mai 250k (đã trả)”');
  await expectText(/^Dòng 1: Có nói tới việc trả tiền/);
});

test('a flagged line can be saved once its amount is typed', async () => {
  await openImport();
  await pasteLines('Anh Sơn nợ 500k đưa 200');

  await fillFields({ 'Số tiền, dòng 1': '300000' });
  await pressControls('Lưu tất cả');

  await expectLabelledAmount('Tổng tiền khách nợ: 300.000 ₫');
});

test('a list can be read as thousands', async () => {
  await openImport();
  await pasteLines('Mai 350\nLan 1250');

  await pressControls('Đọc là nghìn đồng');

  await expectLabelledAmount('2 khách: 1.600.000 ₫');
});

test('reading a list as thousands can be undone', async () => {
  await openImport();
  await pasteLines('Mai 350\nLan 1250');
  await pressControls('Đọc là nghìn đồng');

  await pressControls('Hoàn tác');

  await expectLabelledAmount('2 khách: 1.600 ₫');
});

test('a repeated name blocks the save until it is answered', async () => {
  await openImport();
  await pasteLines('Cô Ba 100k\nco ba 50k');

  await pressControls('Lưu tất cả');

  await expectText('Còn 1 dòng cần sửa hoặc xoá. Chưa lưu dòng nào.');
});

test.each([
  [/^Cùng khách, cộng vào Cô Ba/, 1],
  ['Khách khác', 2],
])('the answer %s to a repeated name saves %d customers', async (answer, customerCount) => {
  await openImport();
  await pasteLines('Cô Ba 100k\nCô Ba 50k');

  await pressControls(answer, 'Lưu tất cả');

  await expectText(`${customerCount} khách còn nợ`);
});

test('all repeated names can be answered at once', async () => {
  await openImport({ ledger: createDebtorLedger() });
  await pasteLines('Cô Ba 100k\nCô Ba 50k\nnguyen thi mai 20k');

  await pressControls('Đều cùng khách', 'Lưu tất cả');

  await expectText('2 khách còn nợ');
});

test('old debts are aged from the day of the list', async () => {
  await openImport();
  await pasteLines('Mai 250k');
  await pressControls(/^Nợ từ ngày/);
  await pickDate('01/08/2026');

  await pressControls('Lưu tất cả', 'Báo cáo nợ', /^Trên 90 ngày/);

  await expectLabelledAmount('Nợ trên 90 ngày: 250.000 ₫');
});

test('undo puts a removed row back in its position', async () => {
  await openImport();
  await pasteLines('Mai 250k\nLan 100k');

  await pressControls('Xoá dòng 1', 'Hoàn tác');

  expect(screen.getByLabelText('Tên khách, dòng 1')).toHaveDisplayValue('Mai');
});

test('the list in progress is restored after a restart', async () => {
  const { backend, deviceStorage } = await openImport();
  await pasteLines('Mai 350\nLan 1250');
  await pressControls('Đọc là nghìn đồng');
  screen.unmount();

  await renderApp({ backend, deviceStorage });

  await expectLabelledAmount('2 khách: 1.600.000 ₫');
});

test('a saved list is not restored after a restart', async () => {
  const { backend, deviceStorage } = await openImport();
  await pasteLines('Mai 250k');
  await pressControls('Lưu tất cả');
  screen.unmount();

  await renderApp({ backend, deviceStorage });

  await expectLabelledAmount('Tổng tiền khách nợ: 250.000 ₫');
  expect(screen.queryByText('Lưu tất cả')).toBeNull();
});

test('saving an amount under 1.000 asks first', async () => {
  await openImport();
  await pasteLines('Mai 250');

  await pressControls('Lưu tất cả');

  await expectText('Lưu số tiền dưới 1.000 ₫?');
});

test('a failed save of a long list shows the invalid row from its end', async () => {
  await openImport();
  const lines = Array.from({ length: 99 }, (_, index) => `Phòng ${index + 1} 250k`);
  await pasteLines([...lines, 'Anh Huy'].join('\n'));

  await pressControls('Lưu tất cả');

  await expectText('Dòng 100: Chưa có số tiền');
});

test('a paste of more than 1,000 rows is refused', async () => {
  await openImport();

  await pasteLines('Mai 250k\n'.repeat(1_001));

  await expectText('Mỗi lần nhập tối đa 1.000 dòng.');
});
