/** One source of help, with its buttons as children. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { SPACING } from '../../theme/metrics';

interface ContactCardProps {
  eyebrow: string;
  title: string;
  children?: ReactNode;
}

export function ContactCard({ eyebrow, title, children }: ContactCardProps) {
  return (
    <Card style={styles.card}>
      <View style={styles.titles}>
        <Text variant="overline" color="onSurfaceVariant">
          {eyebrow}
        </Text>
        <Text role="heading" variant="prose">
          {title}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  titles: { gap: SPACING.xs },
});
