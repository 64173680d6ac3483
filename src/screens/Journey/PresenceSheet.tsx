/** Explains the three parts of the presence score. */
import { getPartColor, PRESENCE_PART_TEXT } from './presenceParts';
import { SegmentedRing } from '../../components/domain/SegmentedRing';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import { type Presence, PRESENCE_DAY_COUNT, PRESENCE_PART_NAMES } from '../../rules/presence';
import { usePalette } from '../../theme/PaletteContext';

interface PresenceSheetProps {
  presence: Presence;
  isVisible: boolean;
  onClose(): void;
}

export function PresenceSheet({ presence, isVisible, onClose }: PresenceSheetProps) {
  const palette = usePalette();
  return (
    <Sheet isVisible={isVisible} title="Your presence" onClose={onClose}>
      <Text color="onSurfaceVariant">
        Three things from the last {PRESENCE_DAY_COUNT} days add up to your {presence.score}. It’s a
        picture of your practice, never a mark.
      </Text>
      <ListGroup footnote="Prefer no numbers? You can hide the score and streaks in Settings.">
        {PRESENCE_PART_NAMES.map((name) => {
          const { label, unit } = PRESENCE_PART_TEXT[name];
          const { value, target, points, maxPoints } = presence.parts[name];
          const amount = `${Math.floor(value)} ${value > target ? unit : `of ${target} ${unit}`}`;
          const segment = { fraction: points / maxPoints, color: getPartColor(name, palette) };
          return (
            <ListRow
              key={name}
              leading={<SegmentedRing size={44} thickness={6} segments={[segment]} />}
              title={label}
              subtitle={`${amount} · ${points === maxPoints ? 'all' : 'up to'} ${maxPoints} points`}
            />
          );
        })}
      </ListGroup>
    </Sheet>
  );
}
