/** An inline note or error, with an optional action. */
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useServices } from '../../hooks/appContext';
import { addOpacity } from '../../theme/colorMath';
import { RADIUS, SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';

interface CalloutProps {
  message: string;
  /** An error is also announced to screen readers. */
  isError?: boolean;
  icon?: IconName;
  action?: { label: string; onPress(): void };
}

export function Callout({ message, isError = false, icon, action }: CalloutProps) {
  const palette = usePalette();
  const { accessibility } = useServices();
  const tint = isError ? 'error' : 'primary';

  useEffect(() => {
    if (isError) accessibility.announce(message);
  }, [accessibility, isError, message]);

  return (
    <View style={[styles.callout, { backgroundColor: addOpacity(palette[tint], 0.1) }]}>
      <Icon
        name={icon ?? (isError ? 'alert-circle-outline' : 'information-circle-outline')}
        size={20}
        color={tint}
      />
      <View style={styles.content}>
        <Text variant="caption">{message}</Text>
        {action && <Button variant="text" style={styles.action} {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: {
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.medium,
  },
  content: { flex: 1 },
  action: { alignSelf: 'flex-start', paddingHorizontal: 0, marginBottom: -SPACING.sm },
});
