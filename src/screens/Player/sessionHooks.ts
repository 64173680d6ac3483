/** How player views read the open session: text through React, motion through the UI thread. */
import { useCallback, useEffect } from 'react';
import {
  type DerivedValue,
  type SharedValue,
  useDerivedValue,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';

import { useAppStore, useStores } from '../../hooks/appContext';
import {
  getSecondsUntil,
  getSegmentEndMs,
  getTimelinePosition,
  readClock,
} from '../../rules/session/position';
import type { SessionState } from '../../stores/session/sessionStore';
import type { OpenSession } from '../../types/session';
import type { Segment, TimelinePosition } from '../../types/timeline';

/** Only for views below `PlayerScreen`, which renders none while the session is closed. */
export function useOpenSession<Value>(selector: (session: OpenSession) => Value): Value {
  return useAppStore('session', ({ current }) => {
    if (!current) throw new Error('useOpenSession requires an open session');
    return selector(current);
  });
}

export function useSessionActions(): SessionState {
  return useStores().session.getState();
}

export function useIsPaused(): boolean {
  return useAppStore('session', ({ status }) => status === 'paused');
}

function getCurrentSegment({ timeline, elapsedMs }: OpenSession): Segment {
  return getTimelinePosition(timeline, elapsedMs).segment;
}

export function useCurrentSegment(): Segment {
  return useOpenSession(getCurrentSegment);
}

export function useSegmentCountdown(): number {
  return useOpenSession((session) =>
    getSecondsUntil(getSegmentEndMs(getCurrentSegment(session)), session.elapsedMs),
  );
}

export interface AnimatedPosition {
  elapsedMs: SharedValue<number>;
  position: DerivedValue<TimelinePosition>;
}

/** Follows the session clock on every frame, with no React render. */
export function useAnimatedPosition(): AnimatedPosition {
  const timeline = useOpenSession((session) => session.timeline);
  const clock = useOpenSession((session) => session.clock);
  const elapsedMs = useSharedValue(clock.baseElapsedMs);

  const updateElapsedTime = useCallback(() => {
    'worklet';
    elapsedMs.set(readClock(clock, Date.now()));
  }, [clock, elapsedMs]);
  const frameCallback = useFrameCallback(updateElapsedTime, false);

  useEffect(() => {
    updateElapsedTime();
    frameCallback.setActive(clock.runningSinceMs !== null);
  }, [clock, frameCallback, updateElapsedTime]);

  const position = useDerivedValue(() => getTimelinePosition(timeline, elapsedMs.get()));
  return { elapsedMs, position };
}
