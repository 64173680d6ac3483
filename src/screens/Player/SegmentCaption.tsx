/** The current phase and its prompt. While paused, the duration choice takes the prompt's place. */
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { DurationPicker } from './controls';
import {
  useCurrentSegment,
  useIsPaused,
  useOpenSession,
  useSegmentCountdown,
} from './sessionHooks';
import { useHapticsNotice } from './useHapticsNotice';
import { Text } from '../../components/ui/Text';
import { useLayout } from '../../hooks/useLayout';
import { getSegmentText } from '../../rules/session/wording';
import { getMaxFontScale } from '../../theme/fontScale';
import { SPACING } from '../../theme/metrics';
import { TEXT_VARIANTS } from '../../theme/typography';

const DURATION_PICKER_HEIGHT = 52;

interface SegmentCaptionProps {
  /** For guides that have no countdown of their own. */
  showsCountdown?: boolean;
  /** Replaces the segment's prompt. */
  hint?: string;
  isHintUrgent?: boolean;
}

/** Fits the duration choice or two lines of prompt, so that the guide never moves under a finger. */
function getDetailHeight(fontScale: number): number {
  const { fontSize, lineHeight } = TEXT_VARIANTS.body;
  const promptHeight = 2 * lineHeight * Math.min(fontScale, getMaxFontScale(fontSize));
  return Math.max(DURATION_PICKER_HEIGHT, promptHeight);
}

function Countdown({ variant }: { variant: 'title' | 'display' }) {
  return (
    <Text aria-hidden variant={variant} color="primary" style={styles.countdown}>
      {useSegmentCountdown()}
    </Text>
  );
}

export function SegmentCaption({
  showsCountdown = false,
  hint,
  isHintUrgent = false,
}: SegmentCaptionProps) {
  const { isShort } = useLayout();
  const { fontScale } = useWindowDimensions();
  const isPaused = useIsPaused();
  const segment = useCurrentSegment();
  const { exercise } = useOpenSession((session) => session.request);
  const { label, prompt } = getSegmentText(segment, exercise);
  const hapticsNotice = useHapticsNotice();
  const variant = isShort ? 'title' : 'display';

  function renderDetail() {
    if (isPaused && !exercise.cycleCount) return <DurationPicker />;
    const isUrgent = isHintUrgent && !isPaused;
    return (
      <Text
        variant={isUrgent ? 'bodyStrong' : 'body'}
        color={isUrgent ? 'primary' : 'onSurfaceVariant'}
        align="center"
      >
        {isPaused ? 'Take all the time you need' : (hint ?? prompt)}
      </Text>
    );
  }

  return (
    <View style={styles.caption}>
      <View style={styles.labelRow}>
        <Text testID="phase-label" variant={variant} align="center">
          {isPaused ? 'Paused' : label}
        </Text>
        {showsCountdown && !isPaused && segment.kind === 'phase' && <Countdown variant={variant} />}
      </View>
      <View style={[styles.detail, { minHeight: getDetailHeight(fontScale) }]}>
        {renderDetail()}
        {hapticsNotice && !isPaused && (
          <Text variant="small" color="primary" align="center">
            {hapticsNotice}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { gap: SPACING.xs },
  labelRow: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.md },
  countdown: { minWidth: 30, fontVariant: ['tabular-nums'] },
  detail: { gap: SPACING.sm },
});
