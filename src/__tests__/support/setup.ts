/** Every test starts on a 390 × 844 phone with fake timers, at 10:00 on Wednesday 10 March 2027. */
import { Dimensions } from 'react-native';

const PHONE_SIZE = { width: 390, height: 844, scale: 3, fontScale: 1 };

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

beforeEach(() => {
  Dimensions.set({ window: PHONE_SIZE, screen: PHONE_SIZE });
  jest.useFakeTimers({
    now: new Date(2027, 2, 10, 10),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
});
