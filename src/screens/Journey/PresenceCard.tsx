/** The presence ring, with an arc for each part of the score. A press explains the parts. */
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getPartColor } from './presenceParts';
import { PresenceSheet } from './PresenceSheet';
import { SegmentedRing } from '../../components/domain/SegmentedRing';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { useLayout } from '../../hooks/useLayout';
import {
  MAX_PRESENCE_SCORE,
  type Presence,
  PRESENCE_DAY_COUNT,
  PRESENCE_PART_NAMES,
} from '../../rules/presence';
import { SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';

interface PresenceCardProps {
  presence: Presence;
}

export function PresenceCard({ presence }: PresenceCardProps) {
  const palette = usePalette();
  const { isShort, hasLargeText } = useLayout();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const activeDayCount = presence.parts.activeDays.value;
  const summary =
    activeDayCount > 0
      ? `You showed up on ${activeDayCount} of the last ${PRESENCE_DAY_COUNT} days.`
      : 'It grows with each practice and check-in.';
  const segments = PRESENCE_PART_NAMES.map((name) => ({
    fraction: presence.parts[name].points / MAX_PRESENCE_SCORE,
    color: getPartColor(name, palette),
  }));

  return (
    <>
      <Card
        aria-label={`${presence.score} presence. ${summary} How it adds up`}
        accessibilityHint={`The score is out of ${MAX_PRESENCE_SCORE}`}
        onPress={() => setIsSheetVisible(true)}
        style={[styles.card, hasLargeText && styles.stackedCard]}
      >
        <SegmentedRing size={isShort ? 96 : 112} thickness={9} segments={segments}>
          <Text variant="title" testID="presence-score">
            {presence.score}
          </Text>
        </SegmentedRing>
        <View style={styles.text}>
          <Text variant="heading">Presence</Text>
          <Text variant="caption" color="onSurfaceVariant">
            {summary}
          </Text>
          <View style={styles.link}>
            <Text variant="captionStrong" color="primary">
              How it adds up
            </Text>
            <Icon name="chevron-forward" size={14} color="primary" />
          </View>
        </View>
      </Card>
      <PresenceSheet
        presence={presence}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xl },
  stackedCard: { flexDirection: 'column', alignItems: 'flex-start', gap: SPACING.md },
  text: { flexShrink: 1 },
  link: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, paddingTop: SPACING.xs },
});
