/** What Today can recommend, each with the reason that it shows. */
import { EXERCISES } from './exercises';
import type { Exercise } from '../types/exercise';

export type Recommendation =
  { type: 'exercise'; exercise: Exercise; reason: string } | { type: 'gratitude'; reason: string };

export const RECOMMENDATIONS = {
  sigh: {
    type: 'exercise',
    exercise: EXERCISES.sigh,
    reason: 'You’re feeling stressed. A long breath out is a simple place to start.',
  },
  activeExhale: {
    type: 'exercise',
    exercise: EXERCISES.activeExhale,
    reason: 'That’s a lot to carry. A few firm breaths out give it somewhere to go.',
  },
  box: {
    type: 'exercise',
    exercise: EXERCISES.box,
    reason: 'You’re in flow. An even rhythm keeps you company there.',
  },
  awakening: {
    type: 'exercise',
    exercise: EXERCISES.awakening,
    reason: 'You’re feeling drained. Longer breaths in are a gentle way back.',
  },
  senses: {
    type: 'exercise',
    exercise: EXERCISES.senses,
    reason: 'You’re feeling drained. Start small, with what’s around you.',
  },
  coherence: {
    type: 'exercise',
    exercise: EXERCISES.coherence,
    reason: 'You’re at ease. Stay a while with a slow, even breath.',
  },
  sleep: {
    type: 'exercise',
    exercise: EXERCISES.sleep,
    reason: 'It’s getting late. Let a long breath out wind the day down.',
  },
  gratitude: {
    type: 'gratitude',
    reason: 'You’re at ease. It’s a good moment to note what’s going well.',
  },
} satisfies Record<string, Recommendation>;
