/** Contour rings that spread on the inhale and gather on the exhale, around the countdown. */
import { StyleSheet, View } from 'react-native';
import Animated, { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated';

import { ContourLines } from '../../../components/domain/ContourRings';
import { Text } from '../../../components/ui/Text';
import { useAppStore } from '../../../hooks/appContext';
import { CONTOUR_RADIUS } from '../../../rules/contours';
import type { TimelinePosition } from '../../../types/timeline';
import { PulseGlow } from '../PulseGlow';
import { useAnimatedPosition, useSegmentCountdown } from '../sessionHooks';
import { ProgressArc } from './ProgressArc';

const RING_COUNT = 24;
const INNER_RADIUS = 27;

/** Outer groups shrink and turn further, so the space between the lines changes with the breath. */
const RING_GROUPS = [
  { startIndex: 18, endIndex: 24, emptyScale: 0.6, turnDegrees: 9 },
  { startIndex: 12, endIndex: 18, emptyScale: 0.64, turnDegrees: 7 },
  { startIndex: 6, endIndex: 12, emptyScale: 0.69, turnDegrees: 5 },
  { startIndex: 0, endIndex: 6, emptyScale: 0.74, turnDegrees: 3 },
];

interface RingGroupProps {
  group: (typeof RING_GROUPS)[number];
  size: number;
  position: DerivedValue<TimelinePosition>;
  reducesMotion: boolean;
}

function RingGroup({ group, size, position, reducesMotion }: RingGroupProps) {
  const breathStyle = useAnimatedStyle(() => {
    const { lungVolume } = position.get();
    const spread = reducesMotion ? 1 : lungVolume;
    const emptyOpacity = reducesMotion ? 0.25 : 0.7;
    return {
      opacity: emptyOpacity + (1 - emptyOpacity) * lungVolume,
      transform: [
        { scale: group.emptyScale + (1 - group.emptyScale) * spread },
        { rotate: `${group.turnDegrees * (spread - 1)}deg` },
      ],
    };
  });

  return (
    <Animated.View testID="ring-group" style={[StyleSheet.absoluteFill, breathStyle]}>
      <ContourLines
        size={size}
        ringCount={RING_COUNT}
        innerRadius={INNER_RADIUS}
        startIndex={group.startIndex}
        endIndex={group.endIndex}
      />
    </Animated.View>
  );
}

function Countdown({ isLarge }: { isLarge: boolean }) {
  return (
    <Text
      testID="phase-countdown"
      variant={isLarge ? 'display' : 'heading'}
      maxFontSizeMultiplier={1}
    >
      {useSegmentCountdown()}
    </Text>
  );
}

export function BreathRings({ size }: { size: number }) {
  const { position } = useAnimatedPosition();
  const reducesMotion = useAppStore('device', (state) => state.reducesMotion);
  const innerDiameter = (size * INNER_RADIUS) / CONTOUR_RADIUS;

  return (
    <View style={[styles.stage, { width: size, height: size }]}>
      {RING_GROUPS.map((group) => (
        <RingGroup
          key={group.startIndex}
          group={group}
          size={size}
          position={position}
          reducesMotion={reducesMotion}
        />
      ))}
      <PulseGlow size={innerDiameter * 2} position={position} />
      {reducesMotion && <ProgressArc size={innerDiameter} position={position} />}
      <View>
        <Countdown isLarge={size > 280} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
});
