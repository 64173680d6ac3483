/** Back, pause and Next with the step's timer, above the cue toggles. */
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { Text } from '../../../components/ui/Text';
import { useAppStore } from '../../../hooks/appContext';
import { useLayout } from '../../../hooks/useLayout';
import { formatCountdown } from '../../../rules/formatting';
import { BUTTON_HEIGHT, MIN_TARGET_SIZE, SPACING } from '../../../theme/metrics';
import { CueToggle, PauseButton } from '../controls';
import {
  useIsPaused,
  useOpenSession,
  useSegmentCountdown,
  useSessionActions,
} from '../sessionHooks';
import { useHapticsNotice } from '../useHapticsNotice';

export function StepControls({ stepIndex }: { stepIndex: number }) {
  const { steps } = useOpenSession(({ request }) => request.exercise);
  const isStepHeld = useOpenSession((session) => session.isStepHeld);
  const isPaused = useIsPaused();
  const countdown = formatCountdown(useSegmentCountdown());
  const { hasLargeText } = useLayout();
  const isScreenReaderOn = useAppStore('device', (state) => state.isScreenReaderOn);
  const hapticsNotice = useHapticsNotice();
  const { skipSteps } = useSessionActions();

  const action = stepIndex === steps.length - 1 ? 'Finish' : 'Next';
  // Large text leaves the button no room for the timer, and a screen reader would read each second.
  const isTimerInNote = hasLargeText || isScreenReaderOn;

  function getNote(): string {
    if (isPaused) return 'Paused';
    if (hapticsNotice) return hapticsNotice;
    if (isTimerInNote) return `${countdown} left`;
    if (steps[stepIndex]?.itemCount) return 'Saved only if you ask';
    return `Step ${stepIndex + 1} of ${steps.length}`;
  }

  return (
    <View style={styles.controls}>
      <View style={styles.row}>
        <IconButton
          icon="chevron-back"
          label="Previous step"
          size={BUTTON_HEIGHT}
          disabled={stepIndex === 0}
          onPress={() => skipSteps(-1)}
        />
        <PauseButton size={BUTTON_HEIGHT} isPrimary={false} />
        <Button
          label={isStepHeld || isTimerInNote ? action : `${action} · ${countdown}`}
          variant={isPaused ? 'secondary' : 'primary'}
          onPress={() => skipSteps(1)}
          style={styles.fill}
        />
      </View>
      {!isStepHeld && (
        <View style={styles.row}>
          <CueToggle setting="haptics" size={MIN_TARGET_SIZE} />
          <Text variant="caption" color="onSurfaceVariant" align="center" style={styles.fill}>
            {getNote()}
          </Text>
          <CueToggle setting="sound" size={MIN_TARGET_SIZE} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  fill: { flex: 1 },
});
