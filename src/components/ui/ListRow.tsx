/** One row of a `ListGroup`. A pressable row shows a chevron unless it has its own `trailing`. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { BUTTON_HEIGHT, SPACING } from '../../theme/metrics';

export interface ListRowProps extends Omit<TouchableProps, 'children' | 'style' | 'hitSlop'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  isDestructive?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  isDestructive = false,
  ...props
}: ListRowProps) {
  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} color={isDestructive ? 'error' : 'primary'} />}
      <View style={styles.text}>
        <Text
          variant={leading ? 'bodyStrong' : 'body'}
          color={isDestructive ? 'error' : 'onSurface'}
        >
          {title}
        </Text>
        {subtitle && (
          <Text variant="caption" color="onSurfaceVariant">
            {subtitle}
          </Text>
        )}
      </View>
    </>
  );

  if (!props.onPress) {
    return (
      <View style={styles.row} testID={props.testID}>
        {content}
        {trailing}
      </View>
    );
  }
  return (
    <Touchable style={styles.row} {...props}>
      {content}
      {trailing ?? <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: BUTTON_HEIGHT,
    paddingVertical: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  text: { flex: 1 },
});
