/** The wording and colour of each part of the presence score. */
import type { PresencePartName } from '../../rules/presence';
import { sampleGradient } from '../../theme/colorMath';
import type { Palette } from '../../theme/palettes';

export const PRESENCE_PART_TEXT: Record<PresencePartName, { label: string; unit: string }> = {
  activeDays: { label: 'Days you practised', unit: 'days' },
  calmMinutes: { label: 'Calm minutes', unit: 'minutes' },
  checkInDays: { label: 'Days you checked in', unit: 'days' },
};

/** Positions along the palette's ring colours. */
const COLOR_POSITIONS: Record<PresencePartName, number> = {
  activeDays: 1,
  calmMinutes: 2 / 3,
  checkInDays: 0,
};

export function getPartColor(name: PresencePartName, palette: Palette): string {
  return sampleGradient(palette.rings, COLOR_POSITIONS[name]);
}
