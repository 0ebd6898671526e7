import { render, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Touchable } from '../../src/components/Touchable';
import { openDebtor } from '../support/flows';
import {
  expectText,
  findControl,
  fireAndSettle,
  pressControls,
  queryControl,
} from '../support/interactions';
import { getPlatformTest } from '../support/platformTest';
import { renderApp } from '../support/renderApp';

describe('Touchable', () => {
  async function countPresses(...nativeEvents) {
    const onPress = jest.fn();
    render(<Touchable aria-label="Lưu" onPress={onPress} />);
    for (const nativeEvent of nativeEvents) {
      await fireAndSettle(await findControl('Lưu'), 'press', { nativeEvent });
    }
    return onPress.mock.calls.length;
  }

  test('measures a double tap by the timestamps of its touches', async () => {
    const touches = [1_000, 1_200, 2_000].map((timestamp) => ({ pageX: 9, pageY: 9, timestamp }));

    expect(await countPresses(...touches)).toBe(2);
  });

  test("accepts each of a screen reader's presses", async () => {
    expect(await countPresses({}, {})).toBe(2);
  });
});

describe('the keypad', () => {
  test('shows the expression beside its result', async () => {
    await openDebtor();

    await pressControls('Ghi nợ', '3', 'Nhân', '5', '000', 'Cộng', '2', '000');

    expect(await screen.findByLabelText(/^3 × 5.000 \+ 2.000 = 17.000\s₫/)).toBeOnTheScreen();
  });

  test('refuses to save an expression that ends in ×', async () => {
    await openDebtor();

    await pressControls('Ghi nợ', '5', '000', 'Cộng', '3', 'Nhân', 'Ghi nợ 0 ₫');

    await expectText('Phép tính chưa xong: còn thiếu số sau dấu ×');
  });

  test('replaces a prefilled amount with the first digit', async () => {
    await openDebtor();

    await pressControls('Thu tiền', 'Trả hết 500.000', '4');

    expect(queryControl('Thu 4 ₫')).toBeOnTheScreen();
  });

  getPlatformTest('ios')('has VoiceOver read the typed amount', async () => {
    await openDebtor();

    await pressControls('Thu tiền', '5', '000');

    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
        expect.stringMatching(/^5\.000\s₫/),
        { queue: true },
      ),
    );
  });
});

test("an opened sheet takes the screen reader's focus at its title", async () => {
  await openDebtor();
  AccessibilityInfo.sendAccessibilityEvent.mockClear();

  await pressControls('Thu tiền');

  await waitFor(() => expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalled());
  const [view, eventType] = AccessibilityInfo.sendAccessibilityEvent.mock.lastCall;
  expect([view.props.children[0].props.children, eventType]).toEqual(['Thu tiền', 'focus']);
});

test('a toast is drawn once, by the sheet in front', async () => {
  const { backend } = await openDebtor();
  jest.spyOn(backend, 'setItem').mockRejectedValueOnce(new Error('disk full'));

  await pressControls('Thu tiền', '5', '000', 'Thu 5.000 ₫');

  const toasts = await screen.findAllByText(/^Chưa lưu được/, { includeHiddenElements: true });
  expect(toasts).toHaveLength(1);
  expect(toasts[0]).toBeVisible();
});

getPlatformTest('android')(
  'an amount field is multiline, which passes a drag on to its form',
  async () => {
    await renderApp();
    await pressControls('Thêm khách');

    expect((await screen.findByLabelText('Nợ cũ')).props.multiline).toBe(true);
  },
);

getPlatformTest('android')('the return key of an amount field submits', async () => {
  await renderApp();
  await pressControls('Thêm khách');

  expect((await screen.findByLabelText('Nợ cũ')).props.submitBehavior).toMatch(
    /^(submit|blurAndSubmit)$/,
  );
});

getPlatformTest('ios')(
  'the back swipe starts only at the edge, so that rows keep their swipes',
  async () => {
    await openDebtor();

    const nativeScreen = screen.root.findAll(({ type }) => type === 'RNSScreen').at(-1);

    expect(nativeScreen.props.fullScreenSwipeEnabled).toBe('false');
  },
);
