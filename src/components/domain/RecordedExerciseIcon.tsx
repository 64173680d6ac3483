/** The icon of a past session's exercise, or a plain one when its pattern has been deleted. */
import { ContourRings } from './ContourRings';
import { ExerciseIcon } from './ExerciseIcon';
import { useAppStore } from '../../hooks/appContext';
import { listExercises } from '../../rules/catalog';

interface RecordedExerciseIconProps {
  exerciseId: string;
  size: number;
}

export function RecordedExerciseIcon({ exerciseId, size }: RecordedExerciseIconProps) {
  const patterns = useAppStore('patterns', (state) => state.patterns);
  const exercise = listExercises(patterns).find(({ id }) => id === exerciseId);
  if (!exercise) return <ContourRings size={size} ringCount={5} innerRadius={24} />;
  return <ExerciseIcon exercise={exercise} size={size} />;
}
