/** Onboarding until the disclaimer is accepted, then the tabs with every other screen above them. */
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { OVERLAY_OPTIONS, PLAYER_OPTIONS } from './screenOptions';
import { TabNavigator } from './TabNavigator';
import { useAnchorTaps } from '../hooks/useAnchorTaps';
import { useSetting } from '../hooks/useSetting';
import { useSosLink } from '../hooks/useSosLink';
import { CheckInScreen } from '../screens/CheckIn/CheckInScreen';
import { DataScreen } from '../screens/Data/DataScreen';
import { JournalEditorScreen } from '../screens/Journal/JournalEditorScreen';
import { JournalScreen } from '../screens/Journal/JournalScreen';
import { OnboardingScreen } from '../screens/Onboarding/OnboardingScreen';
import { PatternBuilderScreen } from '../screens/PatternBuilder/PatternBuilderScreen';
import { PaywallScreen } from '../screens/Paywall/PaywallScreen';
import { PlayerScreen } from '../screens/Player/PlayerScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { SupportScreen } from '../screens/Support/SupportScreen';
import { WrappedScreen } from '../screens/Wrapped/WrappedScreen';
import type { RootStackParamList } from '../types/navigation';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** Mounted with the tabs, so that a tapped anchor waits for the disclaimer and the navigator. */
function TabsWithAnchorTaps() {
  useAnchorTaps();
  return <TabNavigator />;
}

export function RootNavigator() {
  const [isDisclaimerAccepted] = useSetting('disclaimerAccepted');
  useSosLink(isDisclaimerAccepted);
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isDisclaimerAccepted ? (
        <>
          <Stack.Screen
            name="Tabs"
            component={TabsWithAnchorTaps}
            options={{ animation: 'fade' }}
          />
          <Stack.Screen name="Player" component={PlayerScreen} options={PLAYER_OPTIONS} />
          <Stack.Screen name="PatternBuilder" component={PatternBuilderScreen} />
          <Stack.Screen name="Journal" component={JournalScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Data" component={DataScreen} />
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Group screenOptions={OVERLAY_OPTIONS}>
            <Stack.Screen name="CheckIn" component={CheckInScreen} />
            <Stack.Screen name="JournalEditor" component={JournalEditorScreen} />
            <Stack.Screen name="Wrapped" component={WrappedScreen} />
            <Stack.Screen name="Paywall" component={PaywallScreen} />
          </Stack.Group>
        </>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
      <Stack.Screen name="Support" component={SupportScreen} />
    </Stack.Navigator>
  );
}
