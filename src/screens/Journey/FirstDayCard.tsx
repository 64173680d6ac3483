/** Invites a first session while there is none. */
import { StyleSheet } from 'react-native';

import { EmptyState } from '../../components/domain/EmptyState';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { EXERCISES } from '../../data/exercises';
import { useSessionLauncher } from '../../hooks/useSessionLauncher';
import { SPACING } from '../../theme/metrics';

export function FirstDayCard() {
  const { openExercise } = useSessionLauncher();
  return (
    <Card style={styles.card}>
      <EmptyState
        icon="footsteps-outline"
        title="It starts with one breath"
        message="Each practice leaves a mark here. Half a minute counts."
      >
        <Button label="Try a first practice" onPress={() => openExercise(EXERCISES.sigh)} />
      </EmptyState>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xs },
});
