import { screen, waitFor } from '@testing-library/react-native';

import { BANK_ACCOUNT, createDebtorLedger, openDebtor } from '../support/flows';
import {
  expectLabelledAmount,
  expectText,
  fillFields,
  findControl,
  pressControls,
  queryControl,
} from '../support/interactions';

const LEDGER = createDebtorLedger({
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
