afterEach(() => jest.useRealTimers());

/** React finishes a test's last work in microtasks, which must outlive the fake clock. */
export function startFakeClock() {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
}
