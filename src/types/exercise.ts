/** The shape of exercise content. */
import type { PhaseType } from './records';

export type ExerciseCategory =
  'breath' | 'trace' | 'bilateral' | 'pmr' | 'bodyscan' | 'senses' | 'elements';

export type TraceShape = 'square' | 'triangle' | 'circle';

export type BodyRegion =
  'head' | 'face' | 'shoulders' | 'arms' | 'hands' | 'chest' | 'core' | 'hips' | 'legs' | 'feet';
export type Sense = 'sight' | 'touch' | 'sound' | 'smell' | 'taste';
export type NaturalElement = 'earth' | 'air' | 'water' | 'fire';

export interface Step {
  title: string;
  prompt: string;
  seconds: number;
  /** Selects the step's illustration. */
  subject: BodyRegion | Sense | NaturalElement;
  /** Number of optional text fields. */
  itemCount?: number;
  muscleAction?: 'tense' | 'release';
}

export interface Exercise {
  id: string;
  category: ExerciseCategory;
  title: string;
  /** One line for lists and cards. */
  subtitle: string;
  /** What the exercise is for, shown before it begins. */
  purpose: string;
  caution: string | null;
  patternId: string | null;
  steps: Step[];
  premium: boolean;
  /** Replaces the default prompt of a phase. */
  phasePrompts?: Partial<Record<PhaseType, string>>;
  /** Set when the exercise has a fixed length instead of a duration choice. */
  cycleCount?: number;
  traceShape?: TraceShape;
}
