import { waitFor } from '@testing-library/react-native';

import { readSpreadsheetRows } from '../../src/files/spreadsheet';
import { createDebtorLedger } from '../support/flows';
import { expectLabelledAmount, pressControls } from '../support/interactions';
import { renderApp } from '../support/renderApp';

describe('the debt report', () => {
  async function openReport() {
    const app = await renderApp({ ledger: createDebtorLedger() });
    await pressControls('Báo cáo nợ');
    return app;
  }

  test('gives each bar as text', async () => {
    await openReport();

    await pressControls('Theo tháng');

    await expectLabelledAmount('01/2027, Nợ mới 500.000 ₫, Đã thu 0 ₫');
  });

  test('leads from an age band to its customers', async () => {
    await openReport();

    await pressControls('Dưới 30 ngày', 'Nguyễn Thị Mai');

    await expectLabelledAmount('Còn nợ: 500.000 ₫');
  });

  test('shares the debt book as a spreadsheet', async () => {
    const { getSharedFile } = await openReport();

    await pressControls('Xuất sổ nợ ra Excel');

    const { bytes } = await waitFor(getSharedFile);
    expect((await readSpreadsheetRows(new Uint8Array(bytes))).flat()).toContain('500000');
  });
});
