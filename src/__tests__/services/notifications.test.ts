import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotificationService } from '../../services/notifications';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const native = jest.mocked(Notifications);
const service = createNotificationService();
const isAndroid = Platform.OS === 'android';

function buildStatus(status: string, granted: boolean, canAskAgain: boolean) {
  return { status, granted, canAskAgain } as Notifications.NotificationPermissionsStatus;
}

function buildResponse(identifier: string) {
  return { notification: { request: { identifier } } } as Notifications.NotificationResponse;
}

function setChannelImportance(importance: Notifications.AndroidImportance): void {
  const channel = { importance } as Notifications.NotificationChannel;
  native.setNotificationChannelAsync.mockResolvedValue(channel);
}

beforeEach(() => {
  jest.resetAllMocks();
  setChannelImportance(Notifications.AndroidImportance.DEFAULT);
});

describe('the permission', () => {
  it.each([
    ['iOS before the prompt', buildStatus('undetermined', false, true), 'askable'],
    ['Android 13 before the prompt', buildStatus('denied', false, true), 'askable'],
    ['an accepted prompt', buildStatus('granted', true, true), 'granted'],
    ['a final refusal', buildStatus('denied', false, false), 'blocked'],
    [
      'Android 13 with the app’s notifications disabled',
      buildStatus('denied', true, true),
      'blocked',
    ],
  ])('is mapped for %s', async (_case, status, expectedPermission) => {
    native.getPermissionsAsync.mockResolvedValue(status);

    expect(await service.getPermission()).toBe(expectedPermission);
  });

  it('is blocked by a disabled channel, which only Android has', async () => {
    native.getPermissionsAsync.mockResolvedValue(buildStatus('granted', true, true));
    setChannelImportance(Notifications.AndroidImportance.NONE);

    expect(await service.getPermission()).toBe(isAndroid ? 'blocked' : 'granted');
  });

  it('is granted on Android 7, which returns no channel', async () => {
    native.getPermissionsAsync.mockResolvedValue(buildStatus('granted', true, true));
    native.setNotificationChannelAsync.mockResolvedValue(null);

    expect(await service.getPermission()).toBe('granted');
  });

  it('is requested for alerts and sounds, without a badge', async () => {
    native.requestPermissionsAsync.mockResolvedValue(buildStatus('granted', true, true));

    expect(await service.requestPermission()).toBe('granted');
    expect(native.requestPermissionsAsync).toHaveBeenCalledWith({
      ios: { allowAlert: true, allowSound: true },
    });
  });
});

describe('the pending list', () => {
  const notification = { id: 'a', time: '2027-03-11T08:00:00.000Z', title: 'Title', body: 'Body' };

  it('takes a notification under its own id, at an instant, on the channel', async () => {
    await service.schedule(notification);

    expect(native.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'a',
      content: { title: 'Title', body: 'Body', sound: true },
      trigger: { type: 'date', date: Date.UTC(2027, 2, 11, 8), channelId: 'anchors' },
    });
  });

  it('passes on the rejection of a past time', async () => {
    native.scheduleNotificationAsync.mockRejectedValue(new Error('time interval must be positive'));

    await expect(service.schedule(notification)).rejects.toThrow('time interval');
  });

  it('is listed by id', async () => {
    const requests = ['a', 'b'].map((id) => buildResponse(id).notification.request);
    native.getAllScheduledNotificationsAsync.mockResolvedValue(requests);

    expect(await service.listPendingIds()).toEqual(['a', 'b']);
  });

  it('loses only the cancelled id', async () => {
    await service.cancel('a');

    expect(native.cancelScheduledNotificationAsync).toHaveBeenCalledWith('a');
    expect(native.cancelAllScheduledNotificationsAsync).not.toHaveBeenCalled();
  });
});

it.each([true, false])(
  'presents a foreground notification when the policy is %s',
  async (isShown) => {
    service.setBannerPolicy(() => isShown);
    const handler = native.setNotificationHandler.mock.lastCall?.[0];

    const behavior = await handler?.handleNotification(buildResponse('a').notification);

    expect(behavior).toEqual({
      shouldShowBanner: isShown,
      shouldShowList: isShown,
      shouldPlaySound: isShown,
      shouldSetBadge: false,
    });
  },
);

describe('taps', () => {
  /** Like the native emitter, stores the response and then emits it. */
  function installEmitter(): (id: string) => void {
    const listeners = new Set<(response: Notifications.NotificationResponse) => void>();
    native.clearLastNotificationResponse.mockImplementation(() => {
      native.getLastNotificationResponse.mockReturnValue(null);
    });
    native.addNotificationResponseReceivedListener.mockImplementation((listener) => {
      listeners.add(listener);
      return { remove: () => void listeners.delete(listener) };
    });
    return (id) => {
      native.getLastNotificationResponse.mockReturnValue(buildResponse(id));
      listeners.forEach((listener) => listener(buildResponse(id)));
    };
  }

  it('reports the launching tap, then later ones', () => {
    const emitTap = installEmitter();
    const listener = jest.fn();
    emitTap('cold');

    service.subscribeToTaps(listener);
    emitTap('warm');

    expect(listener.mock.calls).toEqual([['cold'], ['warm']]);
  });

  it('does not repeat a reported tap to the next subscriber', () => {
    const emitTap = installEmitter();
    const listener = jest.fn();
    emitTap('cold');
    service.subscribeToTaps(() => undefined)();

    service.subscribeToTaps(listener);

    expect(listener).not.toHaveBeenCalled();
  });

  it('reports nothing after unsubscribing', () => {
    const emitTap = installEmitter();
    const listener = jest.fn();
    service.subscribeToTaps(listener)();

    emitTap('warm');

    expect(listener).not.toHaveBeenCalled();
  });
});
