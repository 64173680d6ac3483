/** Takes the services, creates the stores and renders the navigator. */
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ICON_FONT_FILES } from './src/components/ui/Icon';
import { AppContext } from './src/hooks/appContext';
import { AppRoot } from './src/navigation/AppRoot';
import { createStores, loadLaunchState, startStores } from './src/stores/createStores';
import { FONT_FILES } from './src/theme/typography';
import type { Services } from './src/types/services';

interface AppProps {
  services: Services;
}

function AppInstance({ services, onRestart }: AppProps & { onRestart(): void }) {
  const [context] = useState(() => ({ services, stores: createStores(services, onRestart) }));
  const [isLaunchStateLoaded, setIsLaunchStateLoaded] = useState(false);
  // A font that fails to load falls back to the system's, which must not block SOS.
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_FILES, ...ICON_FONT_FILES });

  useEffect(() => {
    void loadLaunchState(context.stores).then(() => setIsLaunchStateLoaded(true));
  }, [context]);

  useEffect(() => {
    if (isLaunchStateLoaded) return startStores(context.stores);
  }, [context, isLaunchStateLoaded]);

  if (!isLaunchStateLoaded || !(areFontsLoaded || fontError)) return null;
  return (
    <AppContext value={context}>
      <AppRoot />
    </AppContext>
  );
}

export function App({ services }: AppProps) {
  const [restartCount, setRestartCount] = useState(0);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppInstance
          key={restartCount}
          services={services}
          onRestart={() => setRestartCount((count) => count + 1)}
        />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
