import { AccessibilityInfo, Appearance, AppState, Linking } from 'react-native';

import { accessibility } from '../../services/accessibility';
import { createAppShell } from '../../services/appShell';
import { appState } from '../../services/appState';
import { keyValue } from '../../services/keyValue';
import { links } from '../../services/links';
import { locale } from '../../services/locale';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: async () => true }));
jest.mock('expo-localization', () => ({
  getLocales: () => [
    { languageTag: 'en-DE', regionCode: 'DE' },
    { languageTag: 'fr-FR', regionCode: 'FR' },
  ],
  getCalendars: () => [{ uses24hourClock: true, timeZone: 'Europe/Berlin' }],
}));

it('reports the iOS launch and lock sequence of app states', () => {
  const listener = jest.fn();
  appState.subscribe(listener);
  const emitChange = jest.mocked(AppState.addEventListener).mock.lastCall![1];

  (['unknown', 'inactive', 'background', 'active'] as const).forEach((status) =>
    emitChange(status),
  );

  expect(listener.mock.calls.flat()).toEqual(['active', 'inactive', 'background', 'active']);
});

it('returns the launching URL once, although the system keeps reporting it', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue('underfoot://sos');

  const urls = [await links.takeInitialUrl(), await links.takeInitialUrl()];

  expect(urls).toEqual(['underfoot://sos', null]);
});

it('reports the accessibility preferences at subscription', async () => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(true);
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(false);
  const listener = jest.fn();

  accessibility.subscribe(listener);
  await jest.advanceTimersByTimeAsync(0);

  expect(listener.mock.calls.flat()).toEqual([
    { isScreenReaderOn: true },
    { reducesMotion: false },
  ]);
});

it('reads the first preferred locale and the clock format', () => {
  expect(locale.getLocale()).toEqual({
    languageTag: 'en-DE',
    regionCode: 'DE',
    uses24HourClock: true,
    timeZone: 'Europe/Berlin',
  });
});

it('hands the colour scheme back to the system', () => {
  const setColorScheme = jest
    .spyOn(Appearance, 'setColorScheme')
    .mockImplementation(() => undefined);

  createAppShell().setAppearance('system');

  expect(setColorScheme).toHaveBeenCalledWith('unspecified');
});

it('reads a stored value, and null for a missing key', async () => {
  await keyValue.setItem('settings', '{}');

  expect([await keyValue.getItem('settings'), await keyValue.getItem('patterns')]).toEqual([
    '{}',
    null,
  ]);
});
