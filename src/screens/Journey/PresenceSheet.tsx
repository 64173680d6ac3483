/** Explains the three parts of the presence score. */
import { StyleSheet, View } from 'react-native';

import { PRESENCE_PARTS } from './presenceParts';
import { ListGroup } from '../../components/ui/ListGroup';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import { type Presence, PRESENCE_DAY_COUNT, PRESENCE_PART_NAMES } from '../../rules/presence';
import { SPACING } from '../../theme/metrics';

interface PresenceSheetProps {
  presence: Presence;
  isVisible: boolean;
  onClose(): void;
}

export function PresenceSheet({ presence, isVisible, onClose }: PresenceSheetProps) {
  return (
    <Sheet isVisible={isVisible} title="Your presence" onClose={onClose}>
      <Text color="onSurfaceVariant">
        Three things from the last {PRESENCE_DAY_COUNT} days add up to your {presence.score}. It’s a
        picture of your practice, never a mark.
      </Text>
      <ListGroup footnote="Prefer no numbers? You can hide the score and streaks in Settings.">
        {PRESENCE_PART_NAMES.map((name) => {
          const { label, unit, color } = PRESENCE_PARTS[name];
          const { value, target, maxPoints } = presence.parts[name];
          return (
            <View key={name} style={styles.part}>
              <Text variant="bodyStrong">{label}</Text>
              <ProgressBar label={label} progress={value / target} color={color} />
              <View style={styles.figures}>
                <Text variant="caption">
                  {Math.floor(value)}{' '}
                  {value > target ? `${unit}, past ${target}` : `of ${target} ${unit}`}
                </Text>
                <Text variant="caption" color="onSurfaceVariant">
                  Up to {maxPoints} points
                </Text>
              </View>
            </View>
          );
        })}
      </ListGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  part: { gap: SPACING.sm, paddingVertical: SPACING.md },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
  },
});
