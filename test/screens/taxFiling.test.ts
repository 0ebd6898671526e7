import { screen, waitFor } from '@testing-library/react-native';

import { listTaxEstimates } from '../../src/domain/tax/savedEstimates';
import { readSpreadsheetRows } from '../../src/files/spreadsheet';
import { BACKUP_V1_TEXT, readBackup } from '../support/backups';
import { addSale, recordQuarters } from '../support/cashRecords';
import {
  expectLabelledAmount,
  expectText,
  fillFields,
  pressControls,
} from '../support/interactions';
import { createLedger, createSale } from '../support/records';
import { openTax, TAX_LEDGER } from '../support/taxFlows';

describe('the filing screen', () => {
  const ledger = recordQuarters(
    createLedger({
      orders: [createSale(40_000_000, '2026-11-01T03:00:00.000Z', { channel: 'shopee' })],
    }),
    [400, 240, 240, 380],
  );

  test('splits the quarter in which the threshold was passed', async () => {
    await openTax(ledger);

    await pressControls('Kê khai');

    await expectLabelledAmount('Quý 4 (Vượt 1 tỷ): Tự bán 380.000.000 ₫, Qua sàn 40.000.000 ₫');
  });

  test('dates the registration for e-invoices', async () => {
    await openTax(ledger);

    await pressControls('Kê khai');

    await expectText('Chậm nhất 30/01/2027');
  });
});

describe('a saved estimate', () => {
  test('keeps its revenue lines after the records change', async () => {
    await openTax(addSale(TAX_LEDGER, '2026-05-01', 100_000_000));
    await pressControls('Lưu ước tính', 'Chưa gồm');

    await pressControls(/^Cả năm 2026/);

    await expectLabelledAmount('Doanh thu khác: 100.000.000 ₫');
    await expectLabelledAmount('Thuế ước tính: 14.050.000 ₫');
  });

  test('of format 1 keeps its one withheld amount', async () => {
    const [estimate] = listTaxEstimates(readBackup(BACKUP_V1_TEXT));
    const amounts = {
      vat: 12_000_000,
      pit: 1_000_000,
      pitReduction: 300_000,
      withheldTax: 2_700_000,
    };
    await openTax(
      createLedger({ taxEstimates: [{ ...estimate, ...amounts, year: 2026, period: 'year' }] }),
    );

    await pressControls(/^Cả năm 2026/);

    await expectLabelledAmount('Còn phải nộp: 10.000.000 ₫');
  });

  test('can be deleted', async () => {
    const { readStoredLedger } = await openTax();

    await pressControls('Lưu ước tính', /^Cả năm 2026/, 'Xoá ước tính', 'Xoá ước tính');

    expect(listTaxEstimates(await readStoredLedger())).toEqual([]);
  });
});

test('the revenue book totals the revenue on screen', async () => {
  const { getSharedFile } = await openTax();

  await pressControls('Chưa gồm', 'Xuất sổ doanh thu', 'Tạo tệp Excel');

  const { bytes } = await waitFor(getSharedFile);
  expect(await readSpreadsheetRows(new Uint8Array(bytes))).toContainEqual([
    '',
    '',
    'Tổng cộng (1)',
    '1200500000',
  ]);
});

test('the export sheet counts credit sales once they are answered there', async () => {
  await openTax();

  await pressControls('Xuất sổ doanh thu', 'Chưa gồm');

  await expectLabelledAmount('Cả năm 2026: 1.200.500.000 ₫');
});

test('the header of the revenue book is stored', async () => {
  const { getSharedFile } = await openTax();
  await pressControls('Xuất sổ doanh thu');
  await fillFields({ 'Mã số thuế': '0123456789' });
  await pressControls('Tạo tệp Excel');
  await waitFor(getSharedFile);

  await pressControls('Xuất sổ doanh thu');

  expect(screen.getByLabelText('Mã số thuế')).toHaveDisplayValue('0123456789');
});
