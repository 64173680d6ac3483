/** Ties each stepper to its band in the waveform. */
import type { ColorToken } from '../../theme/palettes';
import type { PhaseType } from '../../types/records';

export const PHASE_COLORS: Record<PhaseType, ColorToken> = {
  inhale: 'mobilized',
  inhale2: 'sympathetic',
  hold: 'dorsal',
  exhale: 'ventral',
};
