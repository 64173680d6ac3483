/** Plays the open session's track, and mirrors interruptions and lock-screen controls into it. */
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createTrackPlayback, tryCleanup } from './trackPlayback';
import {
  getPlaybackTarget,
  isSameTarget,
  type PlaybackTarget,
} from '../../rules/sound/playbackTarget';
import type { PlayerEvent } from '../../types/services/audio';
import type { Unsubscribe } from '../../types/services/system';
import type { StoreDependencies } from '../coreStores';
import type { SessionStore } from '../session/sessionStore';

const FAILURE_MESSAGE = 'Sound isn’t available just now. Your practice carries on.';

interface SoundState {
  start(): Unsubscribe;
}

export type SoundStore = StoreApi<SoundState>;

export function createSoundStore(
  dependencies: StoreDependencies & { session: SessionStore },
): SoundStore {
  const { services, session, settings, notices } = dependencies;
  const playback = createTrackPlayback(dependencies, handlePlayerEvent);
  let target: PlaybackTarget | null = null;
  /** The session whose sound failed or is over. Turning sound off and on tries again. */
  let silencedSessionId: string | undefined;

  function setTarget(nextTarget: PlaybackTarget | null): void {
    if (isSameTarget(target, nextTarget)) return;
    target = nextTarget;
    playback.applyTarget(target);
  }

  function followSession(): void {
    const { sound, mixesWithMusic } = settings.getState().settings;
    const { status, current } = session.getState();
    if (!sound) {
      silencedSessionId = undefined;
      return setTarget(null);
    }
    // A session finishes before it closes, so a target that remains is the end chime.
    if (!current || current.id === silencedSessionId) return;
    setTarget(getPlaybackTarget(status, current, mixesWithMusic, Date.now()));
  }

  function silenceSession(): void {
    silencedSessionId = session.getState().current?.id;
    setTarget(null);
  }

  function isSessionUnderWay(): boolean {
    const { status } = session.getState();
    return status === 'running' || status === 'paused';
  }

  function handlePlayerEvent(event: PlayerEvent): void {
    switch (event) {
      case 'started':
        session.getState().resume();
        // Also when the session did not change, as during a held step, the track returns to it.
        return playback.applyTarget(target);
      case 'stopped':
        // A session that passed its end while timers were stopped finishes instead of pausing.
        session.getState().pause();
        if (!isSessionUnderWay()) silenceSession();
        return;
      case 'failed':
        if (isSessionUnderWay())
          notices.getState().showNotice({ message: FAILURE_MESSAGE, kind: 'info' });
        return silenceSession();
    }
  }

  return createStore<SoundState>(() => ({
    start() {
      void tryCleanup(services.audio.deleteTrackFiles);
      const unsubscribeSession = session.subscribe(followSession);
      const unsubscribeSettings = settings.subscribe(followSession);
      followSession();
      return () => {
        unsubscribeSession();
        unsubscribeSettings();
        setTarget(null);
      };
    },
  }));
}
