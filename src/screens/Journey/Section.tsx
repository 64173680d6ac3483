/** A titled part of the Journey tab. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/ui/Text';
import { SPACING } from '../../theme/metrics';

interface SectionProps {
  title: string;
  detail: string;
  children: ReactNode;
}

export function Section({ title, detail, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text variant="caption" color="onSurfaceVariant">
          {detail}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md, paddingTop: SPACING.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
