import { createTapFilter } from '../../src/components/doubleTap';

function filterTaps(...taps) {
  const { acceptPress } = createTapFilter();
  return taps.map(({ x = 100, y = 100, timestamp = 0, isRepeatable = false }) =>
    acceptPress({ nativeEvent: { pageX: x, pageY: y, timestamp } }, isRepeatable),
  );
}

test('a tap within 350 ms and 48 dp of the previous one is ignored', () => {
  expect(filterTaps({}, { x: 148, timestamp: 349 })).toEqual([true, false]);
});

test('a tap 350 ms after the previous one is accepted', () => {
  expect(filterTaps({}, { timestamp: 350 })).toEqual([true, true]);
});

test('a tap more than 48 dp from the previous one is accepted', () => {
  expect(filterTaps({}, { x: 135, y: 135, timestamp: 100 })).toEqual([true, true]);
});

test('a triple tap is accepted once', () => {
  expect(filterTaps({}, { timestamp: 200 }, { timestamp: 400 })).toEqual([true, false, false]);
});

test('a key after a key is accepted', () => {
  const key = { isRepeatable: true };

  expect(filterTaps(key, { ...key, timestamp: 80 })).toEqual([true, true]);
});

test('the save button right after a key is accepted', () => {
  expect(filterTaps({ isRepeatable: true }, { y: 140, timestamp: 200 })).toEqual([true, true]);
});

test('a key that appears under a triple tap is ignored', () => {
  const key = { isRepeatable: true };

  expect(filterTaps({}, { ...key, timestamp: 200 }, { ...key, timestamp: 400 })).toEqual([
    true,
    false,
    false,
  ]);
});
