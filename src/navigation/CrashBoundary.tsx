/** Replaces a crashed screen tree with a small one that still offers SOS and Support. */
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Component, type ReactNode } from 'react';

import { PLAYER_OPTIONS } from './screenOptions';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';
import { PlayerScreen } from '../screens/Player/PlayerScreen';
import { RecoveryScreen } from '../screens/Recovery/RecoveryScreen';
import { SupportScreen } from '../screens/Support/SupportScreen';

const Stack = createNativeStackNavigator<Record<'Recovery' | 'Player' | 'Support', undefined>>();

interface CrashBoundaryState {
  hasCrashed: boolean;
}

export class CrashBoundary extends Component<{ children: ReactNode }, CrashBoundaryState> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): CrashBoundaryState {
    return { hasCrashed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <ThemedNavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Recovery">
            {() => <RecoveryScreen onRetry={() => this.setState({ hasCrashed: false })} />}
          </Stack.Screen>
          <Stack.Screen name="Player" component={PlayerScreen} options={PLAYER_OPTIONS} />
          <Stack.Screen name="Support" component={SupportScreen} />
        </Stack.Navigator>
      </ThemedNavigationContainer>
    );
  }
}
