/** The wording and colour of each part of the presence score. */
import type { PresencePartName } from '../../rules/presence';
import type { ColorToken } from '../../theme/palettes';

interface PartPresentation {
  label: string;
  unit: string;
  color: ColorToken;
}

export const PRESENCE_PARTS: Record<PresencePartName, PartPresentation> = {
  activeDays: { label: 'Days you practised', unit: 'days', color: 'primary' },
  calmMinutes: { label: 'Calm minutes', unit: 'minutes', color: 'mobilized' },
  checkInDays: { label: 'Days you checked in', unit: 'days', color: 'dorsal' },
};
