import { Observable } from '../../src/state/Observable';

class TestObservable extends Observable {
  emitChange() {
    this.notifyListeners();
  }
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a debounced listener is not called during the change', () => {
  const observable = new TestObservable();
  const listener = jest.fn();
  observable.subscribeDebounced(listener);

  observable.emitChange();

  expect(listener).not.toHaveBeenCalled();
});

test('a debounced listener is called once for a burst of changes', () => {
  const observable = new TestObservable();
  const listener = jest.fn();
  observable.subscribeDebounced(listener);

  observable.emitChange();
  observable.emitChange();
  jest.runAllTimers();

  expect(listener).toHaveBeenCalledTimes(1);
});

test('unsubscribing cancels the pending call of a debounced listener', () => {
  const observable = new TestObservable();
  const listener = jest.fn();
  const unsubscribe = observable.subscribeDebounced(listener);

  observable.emitChange();
  unsubscribe();
  jest.runAllTimers();

  expect(listener).not.toHaveBeenCalled();
});
