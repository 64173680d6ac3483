import * as Haptics from 'expo-haptics';

import { createHapticsService } from '../../services/haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
  selectionAsync: jest.fn(async () => undefined),
  notificationAsync: jest.fn(async () => undefined),
}));

it.each([
  [0.25, 'light'],
  [0.6, 'medium'],
  [1, 'heavy'],
])('plays intensity %d as a %s impact', (intensity, style) => {
  createHapticsService().playPulse(intensity);

  expect(Haptics.impactAsync).toHaveBeenLastCalledWith(style);
});

it('plays a tick as selection feedback', () => {
  createHapticsService().playTick();

  expect(Haptics.selectionAsync).toHaveBeenCalledTimes(1);
});

it('plays the ending as the two-beat success pattern', () => {
  createHapticsService().playEnding();

  expect(Haptics.notificationAsync).toHaveBeenCalledWith('success');
});
