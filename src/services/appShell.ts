import Constants from 'expo-constants';
import * as SplashScreen from 'expo-splash-screen';
import { Appearance } from 'react-native';

import type { AppShellService } from '../types/services/system';

/** Keeps the splash screen up until `hideSplashScreen` is called. */
export function createAppShell(): AppShellService {
  void SplashScreen.preventAutoHideAsync();
  return {
    version: Constants.expoConfig?.version ?? '',
    hideSplashScreen: () => SplashScreen.hide(),
    setAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
  };
}
