/** Fades its content in once, on mount. The content takes presses from the first frame. */
import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { FADE_DURATION_MS } from '../../theme/metrics';

export function FadeIn({ style, ...props }: ViewProps) {
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withTiming(1, { duration: FADE_DURATION_MS }));
  }, [opacity]);

  return <Animated.View style={[style, fadeStyle]} {...props} />;
}
