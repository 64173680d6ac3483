/** Fills a screen that has nothing to show, and says what to do next. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ContourRings } from './ContourRings';
import { useLayout } from '../../hooks/useLayout';
import { SPACING } from '../../theme/metrics';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** Actions. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  const { isShort, hasLargeText } = useLayout();
  const isCompact = isShort || hasLargeText;
  return (
    <View style={styles.state}>
      <ContourRings size={isCompact ? 148 : 200} ringCount={14} innerRadius={30} seed={2}>
        <Icon name={icon} size={isCompact ? 22 : 28} color="primary" />
      </ContourRings>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      {message && (
        <Text color="onSurfaceVariant" align="center">
          {message}
        </Text>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.lg,
  },
  actions: { alignSelf: 'stretch', gap: SPACING.xs, paddingTop: SPACING.lg },
});
