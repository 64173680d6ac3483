/** One side's pad. It lights on its own taps, and follows the breath between sets. */
import { StyleSheet, View } from 'react-native';
import Animated, { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated';

import { ContourLines } from '../../../components/domain/ContourRings';
import { addOpacity } from '../../../theme/colorMath';
import { RADIUS } from '../../../theme/metrics';
import { usePalette } from '../../../theme/PaletteContext';
import type { TapSide, TimelinePosition } from '../../../types/timeline';

const DIM_OPACITY = 0.22;
const RINGS_SIZE = 330;

interface TapPadProps {
  side: TapSide;
  height: number;
  position: DerivedValue<TimelinePosition>;
}

export function TapPad({ side, height, position }: TapPadProps) {
  const palette = usePalette();
  const lightStyle = useAnimatedStyle(() => {
    const { segment, progress, lungVolume, pulse } = position.get();
    let brightness = 0.75 * lungVolume + 0.25 * pulse;
    if (segment.kind === 'tap') brightness = segment.side === side ? 1 - progress ** 3 : 0;
    return { opacity: DIM_OPACITY + (1 - DIM_OPACITY) * brightness };
  });

  return (
    <Animated.View
      testID={`${side}-pad`}
      style={[
        styles.pad,
        { height, backgroundColor: addOpacity(palette.ventral, 0.2) },
        lightStyle,
      ]}
    >
      <View style={styles.rings}>
        <ContourLines size={RINGS_SIZE} innerRadius={6} seed={side === 'left' ? 1 : 3} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  pad: {
    flex: 1,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  rings: { position: 'absolute' },
});
