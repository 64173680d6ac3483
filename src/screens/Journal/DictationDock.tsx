/** The microphone at the foot of the editor, inside rings that swell while it listens. */
import { type ReactNode, useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useStore } from 'zustand';

import { ContourLines } from '../../components/domain/ContourRings';
import { FadeIn } from '../../components/ui/FadeIn';
import { IconButton } from '../../components/ui/IconButton';
import { Text } from '../../components/ui/Text';
import { type DictationStore, selectIsRecognizing } from '../../stores/journal/dictationStore';
import { SPACING } from '../../theme/metrics';

const SWELL_DURATION_MS = 1400;
const RING_SEED = 3;
const RESTING_RINGS = { size: 124, ringCount: 4, innerRadius: 66, isFilled: false };
const REGULAR_SIZES = { button: 68, rings: 152, ringCount: 11, innerRadius: 52 };
const COMPACT_SIZES = { button: 48, rings: 76, ringCount: 4, innerRadius: 74 };

interface DictationDockProps {
  dictation: DictationStore;
  /** One row, for small screens and above the keyboard. */
  isCompact: boolean;
  action: ReactNode;
}

function ListeningRings({ rings, ringCount, innerRadius }: typeof REGULAR_SIZES) {
  const scale = useSharedValue(0.92);
  const swellStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withRepeat(withTiming(1, { duration: SWELL_DURATION_MS }), -1, true));
  }, [scale]);

  return (
    <FadeIn style={styles.rings}>
      <Animated.View style={swellStyle}>
        <ContourLines
          size={rings}
          ringCount={ringCount}
          innerRadius={innerRadius}
          seed={RING_SEED}
        />
      </Animated.View>
    </FadeIn>
  );
}

export function DictationDock({ dictation, isCompact, action }: DictationDockProps) {
  const { error, start, stop } = useStore(dictation);
  const isRecognizing = useStore(dictation, selectIsRecognizing);
  const isDenied = error === 'denied';
  const sizes = isCompact ? COMPACT_SIZES : REGULAR_SIZES;
  const idleCaption = isDenied ? 'Microphone is off' : 'Tap to speak';

  function startDictation(): void {
    Keyboard.dismiss();
    void start();
  }

  return (
    <View style={isCompact ? styles.row : styles.column}>
      <View style={[styles.microphone, !isCompact && { height: sizes.rings }]}>
        {isRecognizing && <ListeningRings {...sizes} />}
        {!isRecognizing && !isDenied && !isCompact && (
          <View style={styles.rings}>
            <ContourLines {...RESTING_RINGS} seed={RING_SEED} />
          </View>
        )}
        <IconButton
          isPrimary={!isDenied}
          icon={isDenied ? 'mic-off-outline' : isRecognizing ? 'stop' : 'mic'}
          label={isRecognizing ? 'Stop microphone' : 'Microphone'}
          size={sizes.button}
          disabled={isDenied}
          onPress={isRecognizing ? stop : startDictation}
        />
      </View>
      <Text variant="caption" color="onSurfaceVariant" style={isCompact && styles.rowCaption}>
        {isRecognizing ? 'Listening… tap to stop' : idleCaption}
      </Text>
      <View style={!isCompact && styles.cornerAction}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  microphone: { alignItems: 'center', justifyContent: 'center' },
  rings: { position: 'absolute', pointerEvents: 'none' },
  rowCaption: { flex: 1 },
  cornerAction: { position: 'absolute', right: 0, bottom: 0 },
});
