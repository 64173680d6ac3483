/** A list row with the platform's switch. */
import { Switch } from 'react-native';

import { ListRow, type ListRowProps } from './ListRow';
import { usePalette } from '../../theme/PaletteContext';
import { CONTROL_THUMB } from '../../theme/palettes';

/** react-native-web colours the thumb of a checked switch by this prop, which phones ignore. */
const CHECKED_THUMB_PROPS = { activeThumbColor: CONTROL_THUMB };

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

export function SwitchRow({ value, onChange, disabled, ...rowProps }: SwitchRowProps) {
  const palette = usePalette();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          accessible
          // The native switch does not translate `aria-label`.
          accessibilityLabel={rowProps.title}
          value={value}
          disabled={disabled}
          onValueChange={onChange}
          trackColor={{ false: palette.outline, true: palette.heatmap[2] }}
          thumbColor={CONTROL_THUMB}
          {...CHECKED_THUMB_PROPS}
        />
      }
    />
  );
}
