import { useNavigation } from '@react-navigation/native';

import { useAppStore, useStores } from '../../hooks/appContext';
import { useSessionLauncher } from '../../hooks/useSessionLauncher';
import { listExercises } from '../../rules/catalog';
import type { PaywallDestination, RootScreenProps } from '../../types/navigation';

interface Destination {
  /** Completes the sentence "Unlock …"; null without a destination. */
  title: string | null;
  /** Leaves the paywall for the destination. */
  open(): void;
}

/** What the user tapped before the paywall opened. */
export function useDestination(destination: PaywallDestination | undefined): Destination {
  const navigation = useNavigation<RootScreenProps<'Paywall'>['navigation']>();
  const { openExercise } = useSessionLauncher();
  const { settings } = useStores();
  const patterns = useAppStore('patterns', (state) => state.patterns);

  switch (destination?.type) {
    case 'exercise': {
      const exercise = listExercises(patterns).find(({ id }) => id === destination.exerciseId);
      return {
        title: exercise ? `“${exercise.title}”` : null,
        open() {
          navigation.goBack();
          if (exercise) openExercise(exercise);
        },
      };
    }
    case 'builder':
      return {
        title: 'the custom builder',
        open: () => navigation.popTo('PatternBuilder', { patternId: destination.patternId }),
      };
    case 'wrapped':
      return { title: 'your monthly wrapped', open: () => navigation.popTo('Wrapped') };
    case 'extendedAnchors':
      return {
        title: `${destination.anchorsPerDay} anchors a day`,
        open() {
          void settings.getState().updateSettings({ anchorsPerDay: destination.anchorsPerDay });
          navigation.goBack();
        },
      };
    case undefined:
      return { title: null, open: () => navigation.goBack() };
  }
}
