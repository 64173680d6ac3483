/** A pill button. */
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { BUTTON_HEIGHT, MIN_TARGET_SIZE, RADIUS, SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';
import type { ColorToken } from '../../theme/palettes';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'text' | 'destructiveText';

const VARIANT_COLORS: Record<ButtonVariant, { fill?: ColorToken; content: ColorToken }> = {
  primary: { fill: 'action', content: 'onAction' },
  secondary: { fill: 'surfaceVariant', content: 'primary' },
  destructive: { fill: 'error', content: 'onAction' },
  text: { content: 'primary' },
  destructiveText: { content: 'error' },
};

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  /** 44 pt high instead of 56, for headers and rows. Text variants are always compact. */
  isCompact?: boolean;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  isCompact = false,
  icon,
  isBusy = false,
  onPress,
  style,
  ...props
}: ButtonProps) {
  const palette = usePalette();
  const { fill, content } = VARIANT_COLORS[variant];
  const isSmall = isCompact || !fill;

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[
        styles.button,
        isSmall && styles.compact,
        fill ? { backgroundColor: palette[fill] } : styles.unfilled,
        style,
      ]}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden color={palette[content]} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={content} />}
      <Text
        variant={isSmall ? 'bodyStrong' : 'button'}
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    minWidth: MIN_TARGET_SIZE,
    borderRadius: RADIUS.pill,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  compact: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: SPACING.lg },
  unfilled: { paddingHorizontal: SPACING.xs },
  label: { flexShrink: 1 },
});
