/** Before a session: what it is for, its caution, the duration and Begin. */
import { StyleSheet, View } from 'react-native';

import { CueToggle, DurationPicker } from './controls';
import { useOpenSession, useSessionActions } from './sessionHooks';
import { useStageSize } from './useStageSize';
import { ContourRings } from '../../components/domain/ContourRings';
import { EvergreenBackdrop } from '../../components/domain/EvergreenBackdrop';
import { ExerciseIcon } from '../../components/domain/ExerciseIcon';
import { Button } from '../../components/ui/Button';
import { Callout } from '../../components/ui/Callout';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Text } from '../../components/ui/Text';
import { useLayout } from '../../hooks/useLayout';
import { CONTOUR_RADIUS } from '../../rules/contours';
import { formatDuration } from '../../rules/formatting';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../theme/metrics';

const RESERVED_HEIGHT = 500;
const SMALL_RINGS_SIZE = 124;
const INNER_RADIUS = 30;

export function ReadyView() {
  const { exercise } = useOpenSession((session) => session.request);
  const durationMs = useOpenSession(({ timeline }) => timeline.durationMs);
  const { begin } = useSessionActions();
  const { isShort, hasLargeText } = useLayout();
  const stageSize = useStageSize(RESERVED_HEIGHT);
  // The caution must be in view before Begin, so the rings give up their space to it.
  const showsRings = !(hasLargeText && exercise.caution);
  const ringsSize = isShort && exercise.caution ? SMALL_RINGS_SIZE : stageSize;
  const hasDurationChoice = exercise.steps.length === 0 && !exercise.cycleCount;

  const toggles = (
    <View style={styles.toggles}>
      <CueToggle setting="haptics" size={MIN_TARGET_SIZE} />
      <CueToggle setting="sound" size={MIN_TARGET_SIZE} />
    </View>
  );
  const footer = (
    <View style={styles.footer}>
      {hasDurationChoice ? (
        <DurationPicker />
      ) : (
        <Text variant="caption" color="onSurfaceVariant" align="center">
          About {formatDuration(durationMs / 1000)}
        </Text>
      )}
      <Button label="Begin" onPress={begin} />
    </View>
  );

  return (
    <Screen
      backdrop={<EvergreenBackdrop />}
      header={<ScreenHeader dismissal="close" action={toggles} />}
      footer={footer}
      contentStyle={styles.content}
    >
      {showsRings && (
        <ContourRings
          size={ringsSize}
          ringCount={Math.round(ringsSize / 16)}
          innerRadius={INNER_RADIUS}
          style={styles.rings}
        >
          <View style={styles.icon}>
            <ExerciseIcon exercise={exercise} size={(ringsSize * INNER_RADIUS) / CONTOUR_RADIUS} />
          </View>
        </ContourRings>
      )}
      <View style={styles.text}>
        <Text role="heading" variant="title" align="center">
          {exercise.title}
        </Text>
        <Text color="onSurfaceVariant" align="center">
          {exercise.purpose}
        </Text>
      </View>
      {exercise.caution && <Callout message={exercise.caution} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', paddingBottom: SPACING.sm },
  toggles: { flexDirection: 'row', gap: SPACING.sm },
  icon: { borderRadius: RADIUS.pill, overflow: 'hidden' },
  rings: { alignSelf: 'center' },
  text: { gap: SPACING.sm },
  footer: { gap: SPACING.md },
});
