/** The gradient behind screens that use the player palette; darker at night. */
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { useAppStore } from '../../hooks/appContext';
import { isNight } from '../../rules/dates';
import { PLAYER_GRADIENT, PLAYER_NIGHT_GRADIENT } from '../../theme/palettes';

export function EvergreenBackdrop() {
  const isNightNow = useAppStore('device', ({ now }) => isNight(now));
  return (
    <LinearGradient
      colors={isNightNow ? PLAYER_NIGHT_GRADIENT : PLAYER_GRADIENT}
      style={StyleSheet.absoluteFill}
    />
  );
}
