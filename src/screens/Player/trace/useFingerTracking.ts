/** Compares the finger with the dot on the UI thread, and tells React only when the status changes. */
import { useMemo, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  type DerivedValue,
  type SharedValue,
  useAnimatedReaction,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point } from '../../../rules/contours';
import { isDotLost, isFingerOnDot } from '../../../rules/session/trace';

export type FingerStatus = 'untouched' | 'following' | 'lost';

/** `dotOffset` is measured from the centre of a square stage of `stageSize`. */
export function useFingerTracking(
  dotOffset: DerivedValue<Point>,
  elapsedMs: SharedValue<number>,
  stageSize: number,
): { gesture: PanGesture; fingerStatus: FingerStatus } {
  const [fingerStatus, setFingerStatus] = useState<FingerStatus>('untouched');
  const fingerOffset = useSharedValue<Point | null>(null);
  const hasTouched = useSharedValue(false);
  const offDotSinceMs = useSharedValue<number | null>(null);

  const gesture = useMemo(() => {
    const moveFinger = ({ x, y }: Point): void => {
      'worklet';
      fingerOffset.set({ x: x - stageSize / 2, y: y - stageSize / 2 });
      hasTouched.set(true);
    };
    const liftFinger = (): void => {
      'worklet';
      fingerOffset.set(null);
    };
    return Gesture.Pan()
      .withTestId('trace')
      .minDistance(0)
      .onBegin(moveFinger)
      .onUpdate(moveFinger)
      .onFinalize(liftFinger);
  }, [fingerOffset, hasTouched, stageSize]);

  useAnimatedReaction(
    () => hasTouched.get() && !isFingerOnDot(fingerOffset.get(), dotOffset.get()),
    (isOffDot, wasOffDot) => {
      if (isOffDot !== wasOffDot) offDotSinceMs.set(isOffDot ? elapsedMs.get() : null);
    },
  );

  useAnimatedReaction(
    (): FingerStatus => {
      if (!hasTouched.get()) return 'untouched';
      return isDotLost(offDotSinceMs.get(), elapsedMs.get()) ? 'lost' : 'following';
    },
    (status, previousStatus) => {
      if (status !== previousStatus) scheduleOnRN(setFingerStatus, status);
    },
  );

  return { gesture, fingerStatus };
}
