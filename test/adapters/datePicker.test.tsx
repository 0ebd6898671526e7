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
    pick: (date) => act(async () => picker.getProps().onValueChange({}, date)),
    cancel: () => act(async () => picker.getProps().onDismiss()),
  },
  ios: {
    getProps: () => screen.UNSAFE_getByType('DateTimePicker').props,
    pick: (date) =>
      fireAndSettle(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, date).then(() =>
        pressControls('Xong'),
      ),
    cancel: () => pressControls('Đóng'),
  },
});

beforeEach(async () => {
  // 06:30 on 10 January in Vietnam, while the device, in UTC, is still on 9 January.
  await renderApp({ DatePicker: NativeDatePicker, now: '2027-01-09T23:30:00.000Z' });
  await pressControls('Thêm khách', /^Ngày ghi nợ cũ/);
});

test("the picker starts on Vietnam's today and allows no later day", () => {
  expect(picker.getProps()).toMatchObject({
    value: new Date(2027, 0, 10, 12),
    maximumDate: new Date(2027, 0, 10, 23, 59, 59),
  });
});

test('the day on screen is picked, whatever its time', async () => {
  await picker.pick(new Date(2026, 11, 1, 23, 59));

  expect(await findControl('Ngày ghi nợ cũ: 01/12/2026')).toBeOnTheScreen();
});

test('cancelling returns to the form with the day unchanged', async () => {
  await picker.cancel();

  expect(await findControl('Ngày ghi nợ cũ: Hôm nay')).toBeOnTheScreen();
});
