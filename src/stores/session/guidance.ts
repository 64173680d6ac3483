/** Guides a session through everything but the screen and the audio track. */
import type { StoreApi } from 'zustand/vanilla';

import { findLatestCue, getTimelinePosition } from '../../rules/session/position';
import { getAnnouncement } from '../../rules/session/wording';
import type { Unsubscribe } from '../../types/services/system';
import type { OpenSession, SessionStatus } from '../../types/session';
import type { StoreDependencies } from '../coreStores';

/** A later cue was missed while timers were stopped, and is dropped rather than played late. */
const MAX_CUE_DELAY_MS = 250;

interface GuidedState {
  status: SessionStatus;
  current: OpenSession | null;
}

export function startGuidance(
  store: Pick<StoreApi<GuidedState>, 'subscribe'>,
  { services, settings, device }: StoreDependencies,
): Unsubscribe {
  let playedCueKey = '';
  let announcedSegmentKey = '';

  function canVibrate(): boolean {
    return settings.getState().settings.haptics && device.getState().appStatus !== 'background';
  }

  function playDueCue({ id, timeline, elapsedMs }: OpenSession): void {
    const { segment, segmentIndex } = getTimelinePosition(timeline, elapsedMs);
    const cue = findLatestCue(segment, elapsedMs);
    const cueKey = `${id}:${segmentIndex}:${cue?.offsetMs}`;
    if (!cue || cueKey === playedCueKey) return;
    playedCueKey = cueKey;
    if (!canVibrate() || elapsedMs - segment.startMs - cue.offsetMs > MAX_CUE_DELAY_MS) return;
    if (cue.type === 'tick') services.haptics.playTick();
    else services.haptics.playPulse(cue.intensity);
  }

  function announceSegment({ id, timeline, elapsedMs, request }: OpenSession): void {
    const { segment, segmentIndex } = getTimelinePosition(timeline, elapsedMs);
    const segmentKey = `${id}:${segmentIndex}`;
    if (segmentKey === announcedSegmentKey) return;
    announcedSegmentKey = segmentKey;
    const message = getAnnouncement(segment, request.exercise);
    if (!message) return;
    const isSpoken = segment.kind === 'step' && settings.getState().settings.spokenPrompts;
    if (isSpoken) services.narration.speak(message);
    else services.accessibility.announce(message);
  }

  const unsubscribe = store.subscribe(({ status, current }, previous) => {
    if (current && status === 'running') playDueCue(current);
    // Next and Back change the step of a paused session too.
    if (current && (status === 'running' || status === 'paused')) announceSegment(current);
    if (status === previous.status) return;

    if (status !== 'running' && previous.current?.request.exercise.steps.length)
      services.narration.stop();
    if (current && status === 'finished' && canVibrate()) {
      if (Date.now() - current.lastActiveAtMs <= MAX_CUE_DELAY_MS) services.haptics.playEnding();
    }
    if (status === 'running') services.keepAwake.activate();
    else if (previous.status === 'running') services.keepAwake.release();
  });

  return () => {
    unsubscribe();
    services.keepAwake.release();
  };
}
