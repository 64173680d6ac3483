/** The exercises after which this user most often felt better. A press opens one. */
import { StyleSheet } from 'react-native';

import { Section } from './Section';
import { ContourRings } from '../../components/domain/ContourRings';
import { ExerciseIcon } from '../../components/domain/ExerciseIcon';
import { Callout } from '../../components/ui/Callout';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { Text } from '../../components/ui/Text';
import { useAppStore } from '../../hooks/appContext';
import { useAccess } from '../../hooks/useAccess';
import { useLayout } from '../../hooks/useLayout';
import { useProgressQuery } from '../../hooks/useProgressQuery';
import { useSessionLauncher } from '../../hooks/useSessionLauncher';
import { listExercises } from '../../rules/catalog';
import {
  type ExerciseShifts,
  HELPFUL_DAY_COUNT,
  MIN_HELPFUL_SHIFT_COUNT,
  rankHelpfulExercises,
} from '../../rules/shifts';
import { SPACING } from '../../theme/metrics';

function ExerciseList({ shifts }: { shifts: ExerciseShifts[] }) {
  const canOpen = useAccess();
  const { hasLargeText } = useLayout();
  const { openExercise } = useSessionLauncher();
  const patterns = useAppStore('patterns', (state) => state.patterns);
  const helpfulExercises = rankHelpfulExercises(shifts, listExercises(patterns).filter(canOpen));

  if (helpfulExercises.length === 0) {
    return (
      <Card style={[styles.hint, hasLargeText && styles.stackedHint]}>
        <ContourRings size={64} ringCount={6} innerRadius={48} seed={4}>
          <Icon name="heart-outline" size={18} color="primary" />
        </ContourRings>
        <Text variant="caption" color="onSurfaceVariant" style={styles.hintText}>
          When you’re stressed or drained, check in, practise, then say how you feel. A practice
          shows here once it has helped {MIN_HELPFUL_SHIFT_COUNT} times.
        </Text>
      </Card>
    );
  }
  return (
    <ListGroup footnote="From the times you began stressed or drained, and said how you felt after.">
      {helpfulExercises.map(({ exercise, shiftCount, ratedCount }) => (
        <ListRow
          key={exercise.id}
          leading={<ExerciseIcon exercise={exercise} size={48} />}
          title={exercise.title}
          subtitle={`Felt better ${shiftCount} of ${ratedCount} times`}
          onPress={() => openExercise(exercise)}
        />
      ))}
    </ListGroup>
  );
}

interface HelpfulExercisesProps {
  today: string;
}

export function HelpfulExercises({ today }: HelpfulExercisesProps) {
  const readRecentShifts = useAppStore('progress', (state) => state.readRecentShifts);
  const query = useProgressQuery(readRecentShifts, today);

  if (query.status === 'loading') return null;
  return (
    <Section title="What helps you" detail={`Last ${HELPFUL_DAY_COUNT} days`}>
      {query.status === 'loaded' ? (
        <ExerciseList shifts={query.data} />
      ) : (
        <Callout
          message="Your recent sessions couldn’t be read."
          action={{ label: 'Try again', onPress: query.retry }}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, padding: SPACING.lg },
  stackedHint: { flexDirection: 'column' },
  hintText: { flexShrink: 1 },
});
