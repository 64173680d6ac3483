/** Applies the theme and hosts the navigator with what is drawn above it. */
import { useEffect } from 'react';

import { CrashBoundary } from './CrashBoundary';
import { RootNavigator } from './RootNavigator';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';
import { NoticeBanner } from '../components/domain/NoticeBanner';
import { useServices } from '../hooks/appContext';
import { useAppPalette } from '../hooks/useAppPalette';
import { useSetting } from '../hooks/useSetting';
import { PaletteContext } from '../theme/PaletteContext';

export function AppRoot() {
  const { appShell } = useServices();
  const palette = useAppPalette();
  const [appearance] = useSetting('appearance');

  useEffect(() => appShell.setAppearance(appearance), [appShell, appearance]);
  useEffect(() => appShell.hideSplashScreen(), [appShell]);

  return (
    <PaletteContext value={palette}>
      <CrashBoundary>
        <ThemedNavigationContainer>
          <RootNavigator />
        </ThemedNavigationContainer>
      </CrashBoundary>
      <NoticeBanner />
    </PaletteContext>
  );
}
