/** The sections of Practices, in order. */
import type { ExerciseCategory } from '../types/exercise';

export interface PracticeGroup {
  title: string;
  description: string;
  categories: ExerciseCategory[];
}

export const PRACTICE_GROUPS: PracticeGroup[] = [
  { title: 'Breath', description: 'A rhythm you can see and feel', categories: ['breath'] },
  { title: 'Trace', description: 'Give your finger something to follow', categories: ['trace'] },
  { title: 'Bilateral', description: 'A steady beat, side to side', categories: ['bilateral'] },
  { title: 'Body', description: 'One place at a time', categories: ['pmr', 'bodyscan'] },
  { title: 'Grounding', description: 'Back to here and now', categories: ['senses', 'elements'] },
];
