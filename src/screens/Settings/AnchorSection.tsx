/** Whether anchors arrive, between which times, and how many a day. */
import { useNavigation } from '@react-navigation/native';

import { AnchorSwitch } from '../../components/domain/AnchorSwitch';
import { WakingWindowRow } from '../../components/domain/WakingWindowRow';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { Stepper } from '../../components/ui/Stepper';
import { useAccess } from '../../hooks/useAccess';
import { useAnchorsPerDay } from '../../hooks/useAnchorsPerDay';
import { useSetting } from '../../hooks/useSetting';
import { FREE_ANCHORS_PER_DAY } from '../../rules/access';
import { MAX_ANCHORS_PER_DAY } from '../../types/records';

function describeFreeLimit(storedCount: number): string {
  return storedCount > FREE_ANCHORS_PER_DAY
    ? `Up to ${FREE_ANCHORS_PER_DAY} are free. Your ${storedCount} a day come back with Premium.`
    : `Up to ${FREE_ANCHORS_PER_DAY} are free, or ${MAX_ANCHORS_PER_DAY} with Premium.`;
}

export function AnchorSection() {
  const navigation = useNavigation();
  const canAccess = useAccess();
  const [storedCount, setStoredCount] = useSetting('anchorsPerDay');
  const anchorsPerDay = useAnchorsPerDay();
  const isExtended = canAccess('extendedAnchors');

  function changeCount(count: number): void {
    if (isExtended || count <= FREE_ANCHORS_PER_DAY) return setStoredCount(count);
    // A lapsed subscriber returns to the count that they had chosen.
    navigation.navigate('Paywall', {
      destination: { type: 'extendedAnchors', anchorsPerDay: Math.max(count, storedCount) },
    });
  }

  return (
    <ListGroup title="Reminders" footnote={isExtended ? undefined : describeFreeLimit(storedCount)}>
      <AnchorSwitch
        icon="notifications-outline"
        title="Presence anchors"
        subtitle="A nudge at random times to breathe for a minute"
      />
      <WakingWindowRow icon="sunny-outline" />
      <ListRow
        icon="repeat-outline"
        title="Per day"
        trailing={
          <Stepper
            label="anchors per day"
            value={anchorsPerDay}
            valueText={String(anchorsPerDay)}
            min={1}
            max={MAX_ANCHORS_PER_DAY}
            onChange={changeCount}
          />
        }
      />
    </ListGroup>
  );
}
