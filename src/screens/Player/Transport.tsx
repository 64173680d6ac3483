/** Pause between the two cue toggles, and the session's progress below them. */
import { StyleSheet, View } from 'react-native';

import { CueToggle, PauseButton } from './controls';
import { useCurrentSegment, useOpenSession } from './sessionHooks';
import { Text } from '../../components/ui/Text';
import { useLayout } from '../../hooks/useLayout';
import { formatCountdown } from '../../rules/formatting';
import { getSecondsUntil } from '../../rules/session/position';
import { SPACING } from '../../theme/metrics';

function ProgressLine({ showsCycles }: { showsCycles: boolean }) {
  const segment = useCurrentSegment();
  const { phases } = useOpenSession((session) => session.request);
  const cycleCount = useOpenSession(({ timeline }) => timeline.breathCount);
  const remainingSeconds = useOpenSession(({ timeline, elapsedMs }) =>
    getSecondsUntil(timeline.durationMs, elapsedMs),
  );

  // A hold after the exhale still belongs to the cycle of that exhale.
  const exhaleIndex = phases.findIndex(({ type }) => type === 'exhale');
  const isAfterExhale = segment.kind === 'phase' && segment.phaseIndex > exhaleIndex;
  const cycleNumber = segment.priorBreathCount + (isAfterExhale ? 0 : 1);
  const timeLeft = `${formatCountdown(remainingSeconds)} left`;

  return (
    <Text variant="caption" color="onSurfaceVariant" align="center" style={styles.progress}>
      {showsCycles ? `Cycle ${cycleNumber} of ${cycleCount} · ${timeLeft}` : timeLeft}
    </Text>
  );
}

export function Transport({ showsCycles = true }: { showsCycles?: boolean }) {
  const { isShort } = useLayout();
  return (
    <View style={{ gap: isShort ? SPACING.sm : SPACING.lg }}>
      <View style={styles.buttons}>
        <CueToggle setting="haptics" />
        <PauseButton size={isShort ? 60 : 72} isPrimary />
        <CueToggle setting="sound" />
      </View>
      <ProgressLine showsCycles={showsCycles} />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxl,
  },
  progress: { fontVariant: ['tabular-nums'] },
});
