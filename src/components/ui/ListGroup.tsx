/** A card of rows with dividers between them, under an optional title. */
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { Text } from './Text';
import { SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';

interface ListGroupProps {
  children: ReactNode;
  title?: string;
  footnote?: string;
}

export function ListGroup({ children, title, footnote }: ListGroupProps) {
  const palette = usePalette();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {title && (
        <Text role="heading" variant="overline" color="onSurfaceVariant" style={styles.title}>
          {title}
        </Text>
      )}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={[styles.divider, { backgroundColor: palette.divider }]} />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footnote && (
        <Text variant="caption" color="onSurfaceVariant" style={styles.footnote}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  title: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.sm },
  card: { paddingVertical: SPACING.xs, paddingHorizontal: SPACING.lg },
  divider: { height: 1 },
  footnote: { paddingHorizontal: SPACING.xs },
});
