import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDatePicker } from '../../src/adapters/NativeDatePicker';
import { fireAndSettle, findControl, pressControls } from '../support/interactions';
import { renderApp } from '../support/renderApp';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** The same three operations on Android's dialog and on iOS's view. */
const picker = Platform.select({
  android: {
    getProps: () => DateTimePickerAndroid.open.mock.lastCall[0],
    pickDate: (date) => act(async () => picker.getProps().onValueChange({}, date)),
    cancelPicker: () => act(async () => picker.getProps().onDismiss()),
  },
  ios: {
    getProps: () => screen.UNSAFE_getByType('DateTimePicker').props,
    pickDate: (date) =>
      fireAndSettle(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, date).then(() =>
        pressControls('Xong'),
      ),
    cancelPicker: () => pressControls('Đóng'),
  },
});

beforeEach(async () => {
  // 06:30 on 10 January in Vietnam, while the device, in UTC, is still on 9 January.
  await renderApp({ DatePicker: NativeDatePicker, now: '2027-01-09T23:30:00.000Z' });
  await pressControls('Thêm khách', /^Ngày ghi nợ cũ/);
});

test("the picker starts on Vietnam's today", () => {
  expect(picker.getProps().value).toEqual(new Date(2027, 0, 10, 12));
});

test('the picker allows no day after today', () => {
  expect(picker.getProps().maximumDate).toEqual(new Date(2027, 0, 10, 23, 59, 59));
});

test('the day on screen is picked, whatever its time', async () => {
  await picker.pickDate(new Date(2026, 11, 1, 23, 59));

  expect(await findControl('Ngày ghi nợ cũ: 01/12/2026')).toBeOnTheScreen();
});

test('cancelling returns to the form with the day unchanged', async () => {
  await picker.cancelPicker();

  expect(await findControl('Ngày ghi nợ cũ: Hôm nay')).toBeOnTheScreen();
});
