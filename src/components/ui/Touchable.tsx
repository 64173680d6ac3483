/** A pressable that springs slightly smaller while held. */
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const SPRING = { damping: 30, stiffness: 500, mass: 0.6 };
const DISABLED_OPACITY = 0.45;

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
}

export function Touchable({ style, disabled, ...props }: TouchableProps) {
  const pressAmount = useSharedValue(0);
  const restingOpacity = disabled ? DISABLED_OPACITY : 1;
  const pressStyle = useAnimatedStyle(() => ({
    opacity: restingOpacity * (1 - 0.12 * pressAmount.get()),
    transform: [{ scale: 1 - 0.03 * pressAmount.get() }],
  }));

  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      onPressIn={() => pressAmount.set(withSpring(1, SPRING))}
      onPressOut={() => pressAmount.set(withSpring(0, SPRING))}
      style={[style, pressStyle]}
      {...props}
    />
  );
}
