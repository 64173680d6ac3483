/** Every way of opening the player. */
import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';

import { useStores } from './appContext';
import { EXERCISES } from '../data/exercises';
import { canAccess } from '../rules/access';
import { createPatternExercise, getExercisePhases } from '../rules/catalog';
import type { Exercise } from '../types/exercise';
import type { Pattern } from '../types/records';
import type { SessionOrigin } from '../types/session';

interface SessionLauncher {
  startSos(): void;
  /** Saves the open session and starts 5-4-3-2-1. */
  switchToGrounding(): void;
  /** Starts the free one-minute 4-2-6 session. An open session is shown instead of replaced. */
  startAnchorSession(): void;
  /** Starts at once, or opens the paywall when `exercise` is locked. */
  startExercise(exercise: Exercise): void;
  /** Opens the ready state, or the paywall when `exercise` is locked. */
  openExercise(exercise: Exercise): void;
  /** Plays unsaved timings, and stores no session. */
  previewPattern(pattern: Pick<Pattern, 'id' | 'name' | 'phases'>): void;
}

export function useSessionLauncher(): SessionLauncher {
  const navigation = useNavigation();
  const { session, patterns, entitlement } = useStores();

  function showPlayer(): void {
    // A link, an anchor or a preview can open the player while a text field has focus.
    Keyboard.dismiss();
    navigation.navigate('Player', undefined, { pop: true });
  }

  function launch(exercise: Exercise, origin: SessionOrigin): void {
    const phases = getExercisePhases(exercise, patterns.getState().patterns);
    session.getState().open({ exercise, phases, origin });
    showPlayer();
  }

  function launchIfUnlocked(exercise: Exercise, origin: SessionOrigin): void {
    if (canAccess(exercise, entitlement.getState().entitlement, new Date())) {
      return launch(exercise, origin);
    }
    navigation.navigate('Paywall', { destination: { type: 'exercise', exerciseId: exercise.id } });
  }

  return {
    startSos() {
      const { status, current } = session.getState();
      const isRunningSos = status === 'running' && current?.request.origin === 'sos';
      if (isRunningSos && current.request.exercise === EXERCISES.sigh) return showPlayer();
      launch(EXERCISES.sigh, 'sos');
    },
    switchToGrounding: () => launch(EXERCISES.senses, 'sos'),
    startAnchorSession() {
      const { status } = session.getState();
      if (status === 'running' || status === 'paused') return showPlayer();
      launch(EXERCISES.calming, 'anchor');
    },
    startExercise: (exercise) => launchIfUnlocked(exercise, 'recommendation'),
    openExercise: (exercise) => launchIfUnlocked(exercise, 'list'),
    previewPattern(pattern) {
      const exercise = createPatternExercise(pattern);
      session.getState().open({ exercise, phases: pattern.phases, origin: 'preview' });
      showPlayer();
    },
  };
}
