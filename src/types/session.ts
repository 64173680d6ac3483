/** A session while the player shows it. */
import type { Exercise } from './exercise';
import type { BodyState, Phase } from './records';
import type { SessionClock, Timeline } from './timeline';

/** Only `list` opens in the ready state; the others start at once. */
export type SessionOrigin = 'sos' | 'recommendation' | 'anchor' | 'preview' | 'list';

export type SessionStatus = 'closed' | 'ready' | 'running' | 'paused' | 'finished';

export interface SessionRequest {
  exercise: Exercise;
  phases: Phase[];
  origin: SessionOrigin;
}

export interface SessionOptions {
  durationMinutes: number;
  tapsPerSecond: number;
}

export interface OpenSession {
  id: string;
  request: SessionRequest;
  options: SessionOptions;
  timeline: Timeline;
  clock: SessionClock;
  /** As of the latest event. `readClock` gives the time between events. */
  elapsedMs: number;
  /** Epoch milliseconds. */
  startedAtMs: number;
  /** Epoch milliseconds at which `elapsedMs` was reached. */
  lastActiveAtMs: number;
  /** True while a text field has focus, which keeps the current step from ending. */
  isStepHeld: boolean;
  postState: BodyState | null;
}
