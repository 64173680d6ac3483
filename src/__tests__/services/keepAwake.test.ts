import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { createKeepAwakeService } from '../../services/keepAwake';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(() =>
    Promise.reject(new Error('current activity is no longer available')),
  ),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

it('releases the tag that it activated, also after Android rejected the activation', async () => {
  const keepAwake = createKeepAwakeService();

  keepAwake.activate();
  await jest.advanceTimersByTimeAsync(0);
  keepAwake.release();

  expect(jest.mocked(deactivateKeepAwake).mock.calls).toEqual(
    jest.mocked(activateKeepAwakeAsync).mock.calls,
  );
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});
