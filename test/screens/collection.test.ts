import { screen, waitFor } from '@testing-library/react-native';

import { readSpreadsheetRows } from '../../src/files/spreadsheet';
import { BANK_ACCOUNT, createDebtorLedger, openDebtor } from '../support/flows';
import {
  expectLabelledAmount,
  expectText,
  fillFields,
  findControl,
  pressControls,
  queryControl,
} from '../support/interactions';
import { createDebt } from '../support/records';
import { renderApp } from '../support/renderApp';

const LEDGER = createDebtorLedger({
  customer: { note: 'Hay quên trả' },
  settings: { shopName: 'Cô Ba', bankAccount: BANK_ACCOUNT },
});

test('the reminder names the shop and the balance', async () => {
  const { clipboard } = await openDebtor({ ledger: LEDGER });

  await pressControls('Nhắc nợ', 'Chép lời nhắc');

  expect(clipboard.copyText).toHaveBeenCalledWith(
    expect.stringContaining('anh/chị còn thiếu Cô Ba 500.000\u00a0₫'),
  );
});

test('the reminder card is shared as a PNG file', async () => {
  const { getSharedFile } = await openDebtor({ ledger: LEDGER });

  await pressControls('Nhắc nợ', 'Gửi ảnh');

  await waitFor(() =>
    expect(getSharedFile()).toEqual({
      name: 'nhac-no-2027-01-10.png',
      bytes: Buffer.from('image'),
    }),
  );
});

test('the reminder card is light in the dark theme', async () => {
  await openDebtor({
    ledger: createDebtorLedger({ settings: { theme: 'dark', bankAccount: BANK_ACCOUNT } }),
  });

  await pressControls('Nhắc nợ');

  expect(screen.getByText('LE THI BA')).toHaveStyle({ color: '#1F2937' });
});

describe('an account that is added from the QR button', () => {
  beforeEach(async () => {
    await openDebtor();
    await pressControls('Mã QR', 'Ngân hàng: Chọn ngân hàng');
    await fillFields({ 'Tìm ngân hàng': 'sacom' });
    await pressControls(/^Sacombank/);
    await fillFields({ 'Số tài khoản': '0011 0123 45678', 'Tên chủ tài khoản': 'Lê Thị Ba' });
    await pressControls('Lưu tài khoản');
  });

  test('first shows a test code', () => expectText('Quét thử trước khi dùng'));

  test('then shows the code of the balance', async () => {
    await pressControls('Xong');

    await expectLabelledAmount('Mã QR chuyển khoản 500.000 ₫');
  });

  test('is printed under the code as a bank app shows it', async () => {
    await pressControls('Xong');

    await expectText('Sacombank · 0011012345678');
    await expectText('LE THI BA');
  });
});

test('an account without a bank is refused in Vietnamese', async () => {
  await openDebtor();

  await pressControls('Mã QR', 'Lưu tài khoản');

  await expectText('Chưa chọn ngân hàng');
});

test('"Đã nhận tiền" opens Thu tiền with the balance filled in', async () => {
  await openDebtor({ ledger: LEDGER });

  await pressControls('Mã QR', 'Đã nhận tiền');

  expect(await findControl('Thu 500.000 ₫')).toBeOnTheScreen();
});

test('there is no QR code when nothing is due', async () => {
  await openDebtor({ ledger: LEDGER });

  await pressControls('Thu tiền', /^Trả hết/, 'Thu 500.000 ₫');

  expect(queryControl('Mã QR')).toBeNull();
});

test('the statement is shared without the private note on the customer', async () => {
  const { sharing } = await openDebtor({ ledger: LEDGER });

  await pressControls('Sao kê', 'Gửi sao kê');

  const [text] = sharing.shareText.mock.lastCall;
  expect(text).toContain('05/01/2027 Ghi nợ (Gạo): +500.000');
  expect(text).not.toContain('Hay quên trả');
});

test('the statement can be shared without the notes of its entries', async () => {
  const { sharing } = await openDebtor({ ledger: LEDGER });

  await pressControls('Sao kê', 'Kèm ghi chú của từng khoản', 'Gửi sao kê');

  expect(sharing.shareText.mock.lastCall[0]).toContain('05/01/2027 Ghi nợ: +500.000');
});

test('the statement is shared as a PNG file', async () => {
  const { getSharedFile } = await openDebtor({ ledger: LEDGER });

  await pressControls('Sao kê', 'Tạo ảnh', 'Gửi ảnh');

  await waitFor(() => expect(getSharedFile().name).toBe('sao-ke-2027-01-10.png'));
});

test('the picture of a long statement moves earlier entries into the opening balance', async () => {
  await openDebtor({
    ledger: createDebtorLedger({ entries: Array.from({ length: 32 }, () => createDebt()) }),
  });

  await pressControls('Sao kê', 'Tạo ảnh');

  await expectLabelledAmount('Nợ đầu kỳ: 1.000.000 ₫');
});

test('a statement too long to share as text is shared as a file', async () => {
  const { getSharedFile } = await openDebtor({
    ledger: createDebtorLedger({ entries: Array.from({ length: 2_000 }, () => createDebt()) }),
  });

  await pressControls('Sao kê', 'Gửi sao kê');

  await waitFor(() =>
    expect(getSharedFile().bytes.toString()).toContain('Nợ cuối kỳ: 1.000.000.000'),
  );
});

describe('the debt report', () => {
  async function openReport() {
    const app = await renderApp({ ledger: LEDGER });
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
