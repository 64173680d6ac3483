/** The live waveform of the pattern, over a band for each phase, with its length and rate. */
import { StyleSheet, View } from 'react-native';

import { PHASE_COLORS } from './phaseColors';
import { Waveform } from '../../components/domain/Waveform';
import { Card } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useLayout } from '../../hooks/useLayout';
import { describeCycle } from '../../rules/patternTimings';
import { addOpacity } from '../../theme/colorMath';
import { SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';
import type { Phase } from '../../types/records';

interface CycleCardProps {
  phases: Phase[];
}

export function CycleCard({ phases }: CycleCardProps) {
  const palette = usePalette();
  const { formatNumber } = useFormatters();
  const { contentWidth, isShort } = useLayout();

  return (
    <Card style={styles.card}>
      <View style={styles.chart}>
        <View style={styles.bands}>
          {phases.map(({ type, seconds }, index) => (
            <View
              key={index}
              style={[
                styles.band,
                { flex: seconds, backgroundColor: addOpacity(palette[PHASE_COLORS[type]], 0.14) },
              ]}
            />
          ))}
        </View>
        <Waveform
          phases={phases}
          width={contentWidth - 2 * SPACING.md}
          height={isShort ? 44 : 112}
          strokeWidth={3}
        />
      </View>
      <Text variant="caption" color="onSurfaceVariant" align="center">
        {describeCycle(phases, formatNumber)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.md },
  chart: { paddingVertical: SPACING.sm },
  bands: { ...StyleSheet.absoluteFill, flexDirection: 'row', gap: 2 },
  band: { borderRadius: SPACING.md },
});
