/** The live waveform of the pattern, over a band for each phase, with its length and rate. */
import { StyleSheet, View } from 'react-native';

import { Waveform } from '../../components/domain/Waveform';
import { Card } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useLayout } from '../../hooks/useLayout';
import { describeCycle } from '../../rules/patternTimings';
import { addOpacity } from '../../theme/colorMath';
import { SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';
import type { ColorToken } from '../../theme/palettes';
import type { Phase, PhaseType } from '../../types/records';

const BAND_COLORS: Record<PhaseType, ColorToken> = {
  inhale: 'mobilized',
  inhale2: 'sympathetic',
  hold: 'outline',
  exhale: 'ventral',
};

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
                { flex: seconds, backgroundColor: addOpacity(palette[BAND_COLORS[type]], 0.11) },
              ]}
            />
          ))}
        </View>
        <Waveform
          phases={phases}
          width={contentWidth - 2 * SPACING.md}
          height={isShort ? 44 : 96}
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
