import { act, fireEvent, screen } from '@testing-library/react-native';

const CONTROL_ROLE = /^(button|radio|checkbox|switch|tab)$/;

export function findControl(name) {
  return screen.findAllByRole(CONTROL_ROLE, { name }).then((controls) => controls[0]);
}

export function queryControl(name) {
  return screen.queryByRole(CONTROL_ROLE, { name });
}

/** Fires an event, and lets the commit and the renders that it starts finish. */
export async function fireAndSettle(element, eventName, ...eventArguments) {
  // `act` returns a thenable that cannot be chained, so it is awaited here.
  await act(async () => {
    fireEvent(element, eventName, ...eventArguments);
    await new Promise((resolve) => setTimeout(resolve, 0));
  });
}

/** Has no position, like a screen reader's press, so it is never taken for a double tap. */
const PRESS_EVENT = { nativeEvent: {} };

export async function pressControls(...names) {
  for (const name of names) await fireAndSettle(await findControl(name), 'press', PRESS_EVENT);
}

export async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await fireAndSettle(await screen.findByLabelText(label), 'changeText', text);
  }
}

/** Completes the date picker's stand-in. */
export async function pickDate(date) {
  await fillFields({ 'Ngày/tháng/năm': date });
  await pressControls('Xong');
}

export async function expectText(text) {
  expect(await screen.findAllByText(text)).not.toHaveLength(0);
}

/** Asserts on an amount that has its label in its accessible name, such as a total. */
export async function expectLabelledAmount(name) {
  expect(await screen.findAllByLabelText(name)).not.toHaveLength(0);
}

/** Defers the next storage write until the returned function is called. */
export function deferNextWrite(backend) {
  const { promise, resolve } = createDeferred();
  const setItem = backend.setItem.bind(backend);
  jest
    .spyOn(backend, 'setItem')
    .mockImplementationOnce((key, value) => promise.then(() => setItem(key, value)));
  return () => act(async () => resolve());
}

export function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve) => (deferred.resolve = resolve));
  return deferred;
}

/** Delivers both presses before React can render a disabled button. */
export async function pressTwice(name) {
  const control = await findControl(name);
  await act(async () => {
    fireEvent.press(control, PRESS_EVENT);
    fireEvent.press(control, PRESS_EVENT);
  });
}
