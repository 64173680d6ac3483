/** An exercise in the list. It opens the player, or the paywall while it is locked. */
import { useRowIconSize } from './useRowIconSize';
import { ExerciseIcon } from '../../components/domain/ExerciseIcon';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { EXERCISES } from '../../data/exercises';
import { useAccess } from '../../hooks/useAccess';
import { useSessionLauncher } from '../../hooks/useSessionLauncher';
import type { Exercise } from '../../types/exercise';

/** Adds a word joiner after each en dash, so that a timing such as 4–2–6 wraps as a whole. */
function preventDashBreaks(text: string): string {
  return text.replace(/–/g, '–\u2060');
}

interface ExerciseRowProps {
  exercise: Exercise;
}

export function ExerciseRow({ exercise }: ExerciseRowProps) {
  const { openExercise } = useSessionLauncher();
  const iconSize = useRowIconSize();
  const canAccess = useAccess();
  const isLocked = !canAccess(exercise);
  const isLockedUntilNight = isLocked && exercise.id === EXERCISES.sleep.id;
  const subtitle = isLockedUntilNight ? 'For bedtime · free at night' : exercise.subtitle;

  return (
    <ListRow
      aria-label={`${exercise.title}, ${subtitle}${isLocked ? ', locked' : ''}`}
      title={exercise.title}
      subtitle={preventDashBreaks(subtitle)}
      leading={<ExerciseIcon exercise={exercise} size={iconSize} />}
      trailing={
        isLocked ? (
          <Icon name="lock-closed-outline" size={20} color="onSurfaceVariant" />
        ) : (
          <Icon name="play-circle" size={26} color="primary" />
        )
      }
      onPress={() => openExercise(exercise)}
    />
  );
}
