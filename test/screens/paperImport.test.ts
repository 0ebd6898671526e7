import { screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { fillPaperRows } from '../support/flows';
import {
  expectLabelledAmount,
  expectText,
  fill,
  fireAndSettle,
  press,
} from '../support/interactions';
import { renderApp } from '../support/renderApp';

async function openImport() {
  const app = await renderApp();
  await press('Nhập từ sổ giấy');
  return app;
}

async function pasteLines(text) {
  await press('Dán danh sách');
  await fill({ 'Danh sách khách nợ': text });
  await press('Đưa vào bảng');
}

test('fully blank rows are ignored', async () => {
  const { readStoredLedger } = await openImport();
  await fillPaperRows([
    ['', ''],
    ['Mai', '250000'],
  ]);

  await press('Lưu tất cả');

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
  await press('Lưu tất cả');

  await expectLabelledAmount('Tổng tiền khách nợ: 1.450.000 ₫');
});

test('a pasted line without an amount is kept and highlighted', async () => {
  await openImport();

  await pasteLines('Anh Huy hai trăm');

  expect(screen.getByLabelText('Tên khách, dòng 1')).toHaveDisplayValue('Anh Huy hai trăm');
  await expectText('Dòng 1: Chưa có số tiền');
});

test('amounts under 1.000 can be read as thousands', async () => {
  await openImport();
  await pasteLines('Mai 250\nLan 5000');

  await press('Đọc là nghìn đồng');

  await expectLabelledAmount('2 khách: 255.000 ₫');
});

test('saving an amount under 1.000 asks first', async () => {
  await openImport();
  await pasteLines('Mai 250');

  await press('Lưu tất cả');

  await expectText('Lưu số tiền dưới 1.000 ₫?');
});

test('a failed save of a long list shows the invalid row from its end', async () => {
  await openImport();
  await pasteLines(`${'Mai 250k\n'.repeat(99)}Anh Huy`);

  await press('Lưu tất cả');

  await expectText('Dòng 100: Chưa có số tiền');
});

test('a paste of more than 1,000 rows is refused', async () => {
  await openImport();

  await pasteLines('Mai 250k\n'.repeat(1_001));

  await expectText('Mỗi lần nhập tối đa 1.000 dòng.');
});
