import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { getEntries } from '../../src/domain/debts/lookup';
import { createDebtorLedger, openDebtor } from '../support/flows';
import {
  expectLabelledAmount,
  expectText,
  fillFields,
  findControl,
  fireAndSettle,
  deferNextWrite,
  pickDate,
  pressControls,
  pressTwice,
  queryControl,
} from '../support/interactions';
import { renderApp } from '../support/renderApp';

async function readAmounts({ readStoredLedger }) {
  return getEntries(await readStoredLedger(), 'customer1').map(({ amount }) => amount);
}

test('a payment in full takes four taps from the overview', async () => {
  await renderApp({ ledger: createDebtorLedger() });

  await pressControls('Nguyễn Thị Mai', 'Thu tiền', 'Trả hết 500.000', 'Thu 500.000 ₫');

  await expectLabelledAmount('Còn nợ: 0 ₫');
});

test('a repeated debt takes four taps from the overview', async () => {
  await renderApp({ ledger: createDebtorLedger() });

  await pressControls('Nguyễn Thị Mai', 'Ghi nợ', '500.000', 'Ghi nợ 500.000 ₫');

  await expectLabelledAmount('Còn nợ: 1.000.000 ₫');
});

test('a debt below 1.000 ₫ can be saved in thousands', async () => {
  await openDebtor();

  await pressControls('Ghi nợ', '3', '5', 'Ghi nợ 35 ₫', 'Lưu là 35.000 ₫');

  await expectLabelledAmount('Còn nợ: 535.000 ₫');
});

test('a back-dated entry shows no time of day', async () => {
  await openDebtor();
  await pressControls('Ghi nợ', '5', '000', /^Ngày:/);

  await pickDate('02/01/2027');
  await pressControls('Ghi nợ 5.000 ₫');

  await expectText(/Ghi bù/);
});

test('the sheet previews the balance after the entry', async () => {
  await openDebtor();

  await pressControls('Thu tiền', '5', '5', 'Xoá một số', '000');

  await expectText('Sau khoản này: Còn nợ 495.000 ₫');
});

test('a keypad press re-renders nothing outside the sheet', async () => {
  await openDebtor();
  await pressControls('Thu tiền');
  // A re-render gives an element a new props object.
  const listProps = () =>
    screen
      .getAllByText(/Gạo|Sao kê|Tổng tiền khách nợ/, { includeHiddenElements: true })
      .map(({ props }) => props);
  const propsBefore = listProps();

  await pressControls('5');

  expect(listProps().map((props, index) => props === propsBefore[index])).toEqual([
    true,
    true,
    true,
  ]);
});

test('saving an entry plays a haptic tick', async () => {
  const { haptics } = await openDebtor();

  await pressControls('Thu tiền', '5', '000', 'Thu 5.000 ₫');

  expect(haptics.playTick).toHaveBeenCalledTimes(1);
});

test('pressing save twice during a pending write makes one entry', async () => {
  const app = await openDebtor();
  await pressControls('Thu tiền', '5', '000');
  const finishWrite = deferNextWrite(app.backend);

  await pressTwice('Thu 5.000 ₫');
  await finishWrite();

  expect(await readAmounts(app)).toEqual([500_000, 5_000]);
});

test('paying the same amount again afterwards makes a second entry', async () => {
  const app = await openDebtor();

  await pressControls('Thu tiền', '5', '000', 'Thu 5.000 ₫', 'Thu tiền', '5', '000', 'Thu 5.000 ₫');

  expect(await readAmounts(app)).toEqual([500_000, 5_000, 5_000]);
});

test('a failed write keeps the input for a retry', async () => {
  const app = await openDebtor();
  await pressControls('Thu tiền', '5', '000');
  app.backend.faults.scheduleFault(0, 'error');

  await pressControls('Thu 5.000 ₫');
  await expectText(/^Chưa lưu được/);
  await pressControls('Thu 5.000 ₫');

  expect(await readAmounts(app)).toEqual([500_000, 5_000]);
});

test('saving without an amount says so', async () => {
  await openDebtor();

  await pressControls('Thu tiền', 'Thu 0 ₫');

  await expectText('Chưa có số tiền');
});

test('a key that would pass the limit names the limit', async () => {
  await openDebtor();

  await pressControls('Ghi nợ', '2', '000', '000', '000', '0');

  await expectText('Số tiền tối đa là 10.000.000.000 ₫');
});

test('an overpayment is not saved before its warning is answered', async () => {
  const app = await openDebtor();

  await pressControls('Thu tiền', '6', '0', '0', '000', 'Thu 600.000 ₫');

  expect(await readAmounts(app)).toEqual([500_000]);
});

test('a confirmed overpayment is labelled', async () => {
  await openDebtor();

  await pressControls('Thu tiền', '6', '0', '0', '000', 'Thu 600.000 ₫', 'Vẫn thu');

  await expectLabelledAmount('Khách trả dư: −100.000 ₫');
});

test('an entry at 06:30 in Vietnam is grouped under today on a device in UTC', async () => {
  await openDebtor({ now: '2027-01-09T23:30:00.000Z' });

  await pressControls('Thu tiền', '5', '000', 'Ngày: Hôm nay');
  await pickDate('10/01/2027');
  await pressControls('Thu 5.000 ₫');

  expect(screen.getByRole('heading', { name: 'Hôm nay' })).toBeOnTheScreen();
  expect(await findControl('−5.000 ₫')).toHaveTextContent(/06:30/);
});

test('a back-dated entry changes the running balance of later entries', async () => {
  await openDebtor();

  await pressControls('Ghi nợ', '1', '000', 'Ngày: Hôm nay');
  await pickDate('01/12/2026');
  await pressControls('Ghi nợ 1.000 ₫');

  expect(await findControl('+500.000 ₫')).toHaveTextContent(/Còn nợ 501.000 ₫/);
});

test('an entry is edited after confirmation', async () => {
  await openDebtor();

  await pressControls('+500.000 ₫', 'Sửa', 'Xoá một số', 'Lưu 50.000 ₫', 'Lưu thay đổi');

  await expectLabelledAmount('Còn nợ: 50.000 ₫');
});

test('an entry is deleted after confirmation', async () => {
  const app = await openDebtor();

  await pressControls('+500.000 ₫', 'Xoá', 'Xoá khoản');

  expect(await readAmounts(app)).toEqual([]);
});

test('undo restores a deleted entry', async () => {
  const app = await openDebtor();

  await pressControls('+500.000 ₫', 'Xoá', 'Xoá khoản', 'Hoàn tác');

  expect(await readAmounts(app)).toEqual([500_000]);
});

test('undo removes a saved entry', async () => {
  const app = await openDebtor();

  await pressControls('Thu tiền', '5', '000', 'Thu 5.000 ₫', 'Hoàn tác');

  expect(await readAmounts(app)).toEqual([500_000]);
});

test('the undo offer disappears at the next commit', async () => {
  await openDebtor();

  await pressControls('Thu tiền', '5', '000', 'Thu 5.000 ₫', 'Quay lại', 'Cài đặt', 'Tối');

  expect(queryControl('Hoàn tác')).toBeNull();
});

test('the undo offer disappears when a sheet opens', async () => {
  await openDebtor();

  await pressControls('Thu tiền', '5', '000', 'Thu 5.000 ₫', 'Ghi nợ');

  expect(queryControl('Hoàn tác')).toBeNull();
});

test("a screen reader reaches an overview row's swipe action", async () => {
  await renderApp({ ledger: createDebtorLedger() });

  await fireAndSettle(await findControl('Nguyễn Thị Mai'), 'accessibilityAction', {
    nativeEvent: { actionName: 'Thu tiền' },
  });

  expect(await findControl('Trả hết 500.000')).toBeOnTheScreen();
});

test('closing the sheet with a typed amount asks first', async () => {
  await openDebtor();

  await pressControls('Thu tiền', '5', '000', 'Đóng', 'Nhập tiếp');

  expect(await findControl('Thu 5.000 ₫')).toBeOnTheScreen();
});

test('a note past its limit is refused at the field', async () => {
  await openDebtor();
  await pressControls('Thu tiền', '5');

  await fillFields({ 'Ghi chú': 'a'.repeat(501) });

  await expectText('Dài quá, tối đa 500 ký tự');
});

test('a write-off lowers the balance', async () => {
  await openDebtor();

  await pressControls('Tuỳ chọn khác', 'Bớt nợ', '3', '000', 'Bớt 3.000 ₫', 'Quay lại');

  await expectLabelledAmount('Tổng tiền khách nợ: 497.000 ₫');
});

test("a write-off is not among the day's collections", async () => {
  await openDebtor();

  await pressControls('Tuỳ chọn khác', 'Bớt nợ', '3', '000', 'Bớt 3.000 ₫', 'Quay lại');

  await expectLabelledAmount('Đã thu hôm nay: 0 ₫');
});

if (Platform.OS === 'android') {
  test('the back button closes the top sheet', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await openDebtor();
    await pressControls('Thu tiền');

    await act(async () => addEventListener.mock.lastCall[1]());

    expect(queryControl('000')).toBeNull();
  });
}
