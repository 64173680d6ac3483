/** Swipe-back covers the whole screen on iOS 26, where it would steal drags and slides. */
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

export const PLAYER_OPTIONS: NativeStackNavigationOptions = {
  animation: 'fade',
  animationDuration: 150,
  gestureEnabled: false,
};

export const OVERLAY_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  gestureEnabled: false,
};
