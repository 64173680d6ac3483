/** How each type of entry is named and drawn. */
import type { IconName } from '../../components/ui/Icon';
import type { ColorToken } from '../../theme/palettes';
import type { JournalEntryType } from '../../types/records';

interface EntryTypeStyle {
  value: JournalEntryType;
  label: string;
  icon: IconName;
  color: ColorToken;
  placeholder: string;
}

export const ENTRY_TYPES: Record<JournalEntryType, EntryTypeStyle> = {
  reflection: {
    value: 'reflection',
    label: 'Reflection',
    icon: 'water-outline',
    color: 'ventral',
    placeholder: 'What do you notice, in your body or your day?',
  },
  gratitude: {
    value: 'gratitude',
    label: 'Gratitude',
    icon: 'sunny-outline',
    color: 'mobilized',
    placeholder: 'What felt good today, however small?',
  },
};

export const ENTRY_TYPE_OPTIONS = Object.values(ENTRY_TYPES);
