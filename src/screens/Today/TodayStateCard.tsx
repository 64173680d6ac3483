/** Today's state and when it was given. Pressing it opens a new check-in. */
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { StateGlyph } from '../../components/domain/StateGlyph';
import { Card } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { BODY_STATE_TEXT } from '../../data/bodyStates';
import { useFormatters } from '../../hooks/useFormatters';
import { useLayout } from '../../hooks/useLayout';
import type { TodayState } from '../../rules/todayState';
import { SPACING } from '../../theme/metrics';
import { MAX_INTENSITY } from '../../types/records';

interface TodayStateCardProps {
  todayState: TodayState;
}

export function TodayStateCard({ todayState }: TodayStateCardProps) {
  const navigation = useNavigation();
  const { formatTime } = useFormatters();
  const { hasLargeText } = useLayout();
  const { state, intensity, at, source } = todayState;
  const { label } = BODY_STATE_TEXT[state];
  const title = intensity === null ? label : `${label} · ${intensity} of ${MAX_INTENSITY}`;
  const origin = source === 'checkIn' ? 'Checked in' : 'After practice';
  const subtitle = `${origin} at ${formatTime(new Date(at))}`;

  return (
    <Card
      aria-label={`${title}, ${subtitle}. Update`}
      onPress={() => navigation.navigate('CheckIn')}
      style={[styles.card, !hasLargeText && styles.row]}
    >
      <StateGlyph state={state} size={44} />
      <View style={!hasLargeText && styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="onSurfaceVariant">
          {subtitle}
        </Text>
      </View>
      <Text variant="captionStrong" color="primary">
        Update
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});
