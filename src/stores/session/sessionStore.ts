/** The one session engine. Guidance, recording and sound follow this state. */
import { createStore, type StoreApi } from 'zustand/vanilla';

import { getNextEventMs } from '../../rules/session/position';
import {
  advanceTo,
  changeOptions,
  createOpenSession,
  holdStep,
  skipSteps,
  startClock,
  stopClock,
} from '../../rules/session/progress';
import type { BodyState } from '../../types/records';
import type { Unsubscribe } from '../../types/services/system';
import type {
  OpenSession,
  SessionOptions,
  SessionRequest,
  SessionStatus,
} from '../../types/session';
import type { StoreDependencies } from '../coreStores';
import { startGuidance } from './guidance';
import { createSessionRecorder } from './sessionRecorder';

export interface SessionState {
  status: SessionStatus;
  /** Null only while `status` is `closed`. */
  current: OpenSession | null;
  hasSaveFailed: boolean;
  /** Ends and saves a session that is under way, then opens `request`. */
  open(request: SessionRequest): void;
  /** Starts the open session from its beginning; after it finished, as a new session. */
  begin(): void;
  pause(): void;
  resume(): void;
  end(): void;
  close(): void;
  setOptions(change: Partial<SessionOptions>): void;
  skipSteps(stepOffset: number): void;
  holdStep(isHeld: boolean): void;
  setPostState(state: BodyState): void;
  retrySave(): void;
  start(): Unsubscribe;
}

export type SessionStore = StoreApi<SessionState>;

type Transition = (session: OpenSession) => OpenSession;

export function createSessionStore(dependencies: StoreDependencies): SessionStore {
  const { services, device } = dependencies;

  return createStore<SessionState>((set, get, store) => {
    const recorder = createSessionRecorder(dependencies, (hasSaveFailed) => set({ hasSaveFailed }));
    let eventTimer: ReturnType<typeof setTimeout> | undefined;

    function publish(status: SessionStatus, session: OpenSession): void {
      clearTimeout(eventTimer);
      if (status === 'finished' || session.elapsedMs >= session.timeline.durationMs) {
        set({ status: 'finished', current: stopClock(session) });
        return recorder.save(session);
      }
      if (status === 'running') {
        const delayMs = getNextEventMs(session.timeline, session.elapsedMs) - session.elapsedMs;
        eventTimer = setTimeout(() => update(), delayMs);
      }
      const hasStatusChanged = status !== get().status;
      set({ status, current: session });
      if (status !== 'ready') recorder.checkpoint(session, { isUrgent: hasStatusChanged });
    }

    /** Catches up with the clock, then applies `transition` unless the session is over. */
    function update(transition?: Transition, nextStatus?: SessionStatus): void {
      const { status, current } = get();
      if (!current || status === 'finished') return;
      const session = advanceTo(current, Date.now());
      const isOver = session.elapsedMs >= session.timeline.durationMs;
      publish(nextStatus ?? status, transition && !isOver ? transition(session) : session);
    }

    function startNew(request: SessionRequest, options?: SessionOptions): void {
      const session = createOpenSession(services.createId(), request, Date.now());
      publish(
        'running',
        startClock(options ? changeOptions(session, options) : session, Date.now()),
      );
    }

    function handleBackground(): void {
      update((session) => holdStep(session, false));
      const { status, current } = get();
      if (current && status === 'running') recorder.checkpoint(current, { isUrgent: true });
    }

    return {
      status: 'closed',
      current: null,
      hasSaveFailed: false,
      open(request) {
        get().end();
        if (request.origin !== 'list') return startNew(request);
        publish('ready', createOpenSession(services.createId(), request, Date.now()));
      },
      begin() {
        const { status, current } = get();
        if (current && (status === 'ready' || status === 'finished'))
          startNew(current.request, current.options);
      },
      pause() {
        if (get().status === 'running') update(stopClock, 'paused');
      },
      resume() {
        if (get().status === 'paused')
          update((session) => startClock(session, Date.now()), 'running');
      },
      end() {
        if (get().status !== 'ready') update(stopClock, 'finished');
      },
      close() {
        get().end();
        set({ status: 'closed', current: null });
      },
      setOptions: (change) => update((session) => changeOptions(session, change)),
      skipSteps: (stepOffset) => update((session) => skipSteps(session, stepOffset)),
      holdStep: (isHeld) => update((session) => holdStep(session, isHeld)),
      setPostState(postState) {
        const { status, current } = get();
        if (current && status === 'finished') publish(status, { ...current, postState });
      },
      retrySave: recorder.retrySave,
      start() {
        void recorder.recoverCheckpoint();
        const stopGuidance = startGuidance(store, dependencies);
        const unsubscribeDevice = device.subscribe(({ appStatus }, previous) => {
          if (appStatus === previous.appStatus) return;
          if (appStatus === 'background') handleBackground();
          else update();
        });
        return () => {
          clearTimeout(eventTimer);
          stopGuidance();
          unsubscribeDevice();
        };
      },
    };
  });
}
