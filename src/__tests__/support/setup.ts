/** Every test starts on fake timers, at 10:00 on Wednesday 10 March 2027. */
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

beforeEach(() => {
  jest.useFakeTimers({
    now: new Date(2027, 2, 10, 10),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
});
