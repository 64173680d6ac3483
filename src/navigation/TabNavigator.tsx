/** The three top-level tabs. */
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '../components/ui/Icon';
import { JourneyScreen } from '../screens/Journey/JourneyScreen';
import { PracticesScreen } from '../screens/Practices/PracticesScreen';
import { TodayScreen } from '../screens/Today/TodayScreen';
import { SPACING } from '../theme/metrics';
import { usePalette } from '../theme/PaletteContext';
import { TEXT_VARIANTS } from '../theme/typography';
import type { TabParamList } from '../types/navigation';

const Tab = createBottomTabNavigator<TabParamList>();
const TAB_BAR_HEIGHT = 62;

const TAB_ICONS: Record<keyof TabParamList, { focused: IconName; unfocused: IconName }> = {
  Today: { focused: 'sunny', unfocused: 'sunny-outline' },
  Practices: { focused: 'leaf', unfocused: 'leaf-outline' },
  Journey: { focused: 'trail-sign', unfocused: 'trail-sign-outline' },
};

export function TabNavigator() {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarAccessibilityLabel: route.name,
        tabBarActiveTintColor: palette.primary,
        tabBarInactiveTintColor: palette.onSurfaceVariant,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: TEXT_VARIANTS.smallStrong,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: SPACING.xs },
        tabBarIcon: ({ focused }) => (
          <Icon
            name={TAB_ICONS[route.name][focused ? 'focused' : 'unfocused']}
            color={focused ? 'primary' : 'onSurfaceVariant'}
          />
        ),
      })}
    >
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Practices" component={PracticesScreen} />
      <Tab.Screen name="Journey" component={JourneyScreen} />
    </Tab.Navigator>
  );
}
