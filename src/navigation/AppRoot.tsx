/** Applies the theme and hosts the navigator with what is drawn above it. */
import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useEffect } from 'react';

import { RootNavigator } from './RootNavigator';
import { NoticeBanner } from '../components/domain/NoticeBanner';
import { useServices } from '../hooks/appContext';
import { useAppPalette } from '../hooks/useAppPalette';
import { useSetting } from '../hooks/useSetting';
import { PaletteContext } from '../theme/PaletteContext';
import type { Palette } from '../theme/palettes';

function createNavigationTheme(palette: Palette): Theme {
  const baseTheme = palette.isDark ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: palette.primary,
      background: palette.background,
      card: palette.surface,
      text: palette.onSurface,
      border: palette.divider,
    },
  };
}

export function AppRoot() {
  const { appShell } = useServices();
  const palette = useAppPalette();
  const [appearance] = useSetting('appearance');

  useEffect(() => appShell.setAppearance(appearance), [appShell, appearance]);
  useEffect(() => appShell.hideSplashScreen(), [appShell]);

  return (
    <PaletteContext value={palette}>
      <NavigationContainer
        theme={createNavigationTheme(palette)}
        documentTitle={{ enabled: false }}
      >
        <RootNavigator />
      </NavigationContainer>
      <NoticeBanner />
    </PaletteContext>
  );
}
