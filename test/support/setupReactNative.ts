import { configure } from '@testing-library/react-native';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 20_000 });

// React reports a missing key or an invalid prop only through console.error.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));
afterEach(() => {
  const messages = console.error.mock.calls.map((parts) => parts.join(' ').slice(0, 400));
  console.error.mockRestore();
  // Virtualised lists and deferred renders update from timers, outside any act() scope.
  expect(messages.filter((message) => !message.includes('not wrapped in act'))).toEqual([]);
});
