/** A round button that shows only an icon. */
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import { MIN_TARGET_SIZE, RADIUS } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  size?: number;
  isPrimary?: boolean;
}

export function IconButton({
  icon,
  label,
  size = MIN_TARGET_SIZE,
  isPrimary = false,
  style,
  ...props
}: IconButtonProps) {
  const palette = usePalette();
  const backgroundColor = isPrimary ? palette.action : palette.surfaceVariant;
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, { width: size, height: size, backgroundColor }, style]}
      {...props}
    >
      <Icon
        name={icon}
        size={Math.max(22, size * 0.4)}
        color={isPrimary ? 'onAction' : 'onSurface'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
});
