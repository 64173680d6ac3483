import type { Exercise } from './exercise';
import type { Phase } from './records';

/** Only `list` opens in the ready state; the others start at once. */
export type SessionOrigin = 'sos' | 'recommendation' | 'anchor' | 'preview' | 'list';

export type SessionStatus = 'closed' | 'ready' | 'running' | 'paused' | 'finished';

export interface SessionRequest {
  exercise: Exercise;
  phases: Phase[];
  origin: SessionOrigin;
}
