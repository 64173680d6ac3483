import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';
import type { ColorToken } from '../../theme/palettes';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  color?: ColorToken;
}

export function ProgressBar({ label, progress, color = 'primary' }: ProgressBarProps) {
  const palette = usePalette();
  const percent = Math.round(Math.min(1, progress) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: palette.surfaceVariant }]}
    >
      <View style={[styles.track, { width: `${percent}%`, backgroundColor: palette[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: RADIUS.pill },
});
