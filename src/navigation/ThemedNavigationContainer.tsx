import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { usePalette } from '../theme/PaletteContext';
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

export function ThemedNavigationContainer({ children }: { children: ReactNode }) {
  const theme = createNavigationTheme(usePalette());
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      {children}
    </NavigationContainer>
  );
}
