import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { BANK_ACCOUNT } from '../support/flows';
import {
  expectText,
  fillFields,
  findControl,
  pressControls,
  queryControl,
} from '../support/interactions';
import { createCustomer, createDebt, createLedger } from '../support/records';
import { renderApp } from '../support/renderApp';

const LEDGER = createLedger({
  customers: [
    createCustomer({ id: 'mai', name: 'Chị Mai', phone: '0900000001', dueDay: '2027-01-07' }),
    createCustomer({ id: 'tu', name: 'Chú Tư', phone: '0900000002', dueDay: '2027-01-10' }),
    createCustomer({ id: 'sau', name: 'Bà Sáu', phone: null }),
    createCustomer({ id: 'huy', name: 'Anh Huy', phone: null }),
  ],
  entries: [
    createDebt({ customerId: 'mai', amount: 500_000 }),
    createDebt({ customerId: 'tu', amount: 200_000 }),
    createDebt({ customerId: 'sau', amount: 90_000, occurredAt: '2026-11-11T05:00:00.000Z' }),
    createDebt({ customerId: 'huy', amount: 40_000 }),
  ],
  settings: { shopName: 'Cô Ba', bankAccount: BANK_ACCOUNT },
});
const ACCOUNT_LINE = 'Chuyển khoản: Sacombank · 0011012345678 · LE THI BA';
const MAI_TEXT = `Chào Chị Mai, anh/chị còn thiếu Cô Ba 500.000\u00a0₫. Khi nào tiện anh/chị gửi giúp nhé. Cảm ơn anh/chị!\n${ACCOUNT_LINE}`;

async function openReminders() {
  const app = await renderApp({ ledger: LEDGER });
  await pressControls(/^Nhắc nợ/);
  return app;
}

test.each(['Quá hạn 3 ngày', 'Hẹn hôm nay', 'Vắng 60 ngày'])(
  'the list gives the reason %s',
  async (reason) => {
    await openReminders();

    await expectText(reason);
  },
);

test('a debtor who is not due is not listed at first', async () => {
  await openReminders();

  expect(await findControl('Chia sẻ cho Chị Mai')).toBeOnTheScreen();
  expect(queryControl('Chia sẻ cho Anh Huy')).toBeNull();
});

test('a debtor who is not due is listed under "Tất cả"', async () => {
  await openReminders();

  await pressControls('Tất cả (4)');

  expect(queryControl('Chia sẻ cho Anh Huy')).not.toBeNull();
});

test('three customers are reminded in three taps', async () => {
  await openReminders();

  await pressControls('Zalo cho Chị Mai', 'Tin nhắn cho Chú Tư', 'Chia sẻ cho Bà Sáu');

  await expectText('Vừa nhắc 3/3 khách');
  expect(screen.getAllByText('Đã nhắc hôm nay')).toHaveLength(3);
});

test('Zalo opens the chat with the text copied', async () => {
  const { clipboard, links } = await openReminders();

  await pressControls('Zalo cho Chị Mai');

  expect(clipboard.copyText).toHaveBeenCalledWith(MAI_TEXT);
  expect(links.openUrl).toHaveBeenCalledWith('https://zalo.me/0900000001');
});

test('a text message opens with the text filled in', async () => {
  const { links } = await openReminders();

  await pressControls('Tin nhắn cho Chị Mai');

  expect(decodeURIComponent(links.openUrl.mock.lastCall[0])).toBe(
    `sms:0900000001${Platform.select({ ios: '&', android: '?' })}body=${MAI_TEXT}`,
  );
});

test('a link that does not open is no reminder', async () => {
  const { links } = await openReminders();
  links.openUrl.mockRejectedValue(new Error('no activity for the URL'));

  await pressControls('Tin nhắn cho Chị Mai');

  await expectText('Chưa mở được ứng dụng để gửi. Hãy thử cách khác.');
  await expectText('Vừa nhắc 0/3 khách');
});

test('a dismissed share sheet is no reminder', async () => {
  const { sharing, readStoredLedger } = await openReminders();
  sharing.shareText.mockResolvedValue('dismissed');

  await pressControls('Chia sẻ cho Bà Sáu');

  expect((await readStoredLedger()).customers).toEqual(LEDGER.customers);
});

test('an edited template is filled in for each customer', async () => {
  const { sharing } = await openReminders();
  await pressControls(/^Sửa mẫu lời nhắc/);
  await fillFields({ 'Lời nhắc': '{tên khách} ơi, còn' });
  await pressControls('số tiền', 'Lưu mẫu');

  await pressControls('Chia sẻ cho Bà Sáu');

  expect(sharing.shareText).toHaveBeenCalledWith(`Bà Sáu ơi, còn 90.000\u00a0₫\n${ACCOUNT_LINE}`);
});

describe('the reminder of one customer', () => {
  async function editReminder(message) {
    const app = await openReminders();
    await pressControls(/Chưa nhắc$/);
    await fillFields({ 'Lời nhắc': message });
    return app;
  }

  test('is sent as edited, with the bank account', async () => {
    const { sharing } = await editReminder('Mai ơi');

    await pressControls('Chia sẻ cho Chị Mai');

    expect(sharing.shareText).toHaveBeenCalledWith(`Mai ơi\n${ACCOUNT_LINE}`);
  });

  test('becomes the template once it is sent', async () => {
    const { readStoredLedger } = await editReminder('Chị Mai ơi, còn 500.000\u00a0₫ nha');

    await pressControls('Chép lời nhắc');

    await waitFor(async () =>
      expect((await readStoredLedger()).settings.reminderTemplate).toBe(
        '{tên khách} ơi, còn {số tiền} nha',
      ),
    );
  });

  test('leaves the template alone when the switch is off', async () => {
    const { readStoredLedger } = await editReminder('Gửi giúp em nha');

    await pressControls('Dùng lời này cho các khách sau', 'Chia sẻ cho Chị Mai');

    expect((await readStoredLedger()).settings.reminderTemplate).toBeUndefined();
  });

  test('is printed on the picture', async () => {
    await editReminder('Gửi giúp em nha');

    await expectText('Gửi giúp em nha');
  });

  test('leaves the line on the picture that names the debt', async () => {
    await editReminder('Gửi giúp em nha');

    await expectText('Chị Mai còn nợ, tính đến 10/01/2027');
  });
});
