/** The guided step player: one step at a time, with its picture, prompt and timer. */
import { useEffect, useRef } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';

import { FadeIn } from '../../../components/ui/FadeIn';
import { Text } from '../../../components/ui/Text';
import { useLayout } from '../../../hooks/useLayout';
import { getStep } from '../../../rules/session/wording';
import { SPACING } from '../../../theme/metrics';
import { PlayerFrame } from '../PlayerFrame';
import { useAnimatedPosition, useCurrentSegment, useOpenSession } from '../sessionHooks';
import { useStageSize } from '../useStageSize';
import { ItemFields, type NamedItems } from './ItemFields';
import { StepArt } from './StepArt';
import { StepControls } from './StepControls';
import { StepProgress } from './StepProgress';

interface StepPlayerProps {
  namedItems: NamedItems;
  onItemsChange(namedItems: NamedItems): void;
}

export function StepPlayer({ namedItems, onItemsChange }: StepPlayerProps) {
  const { exercise } = useOpenSession((session) => session.request);
  const segment = useCurrentSegment();
  const stepIndex = segment.kind === 'step' ? segment.stepIndex : 0;
  const step = getStep(exercise, stepIndex);
  const { position } = useAnimatedPosition();
  const { isShort, hasLargeText } = useLayout();
  const stageSize = useStageSize((isShort ? 364 : 410) + (hasLargeText ? 70 : 0));

  const scrollRef = useRef<ScrollView>(null);
  const focusedFieldY = useRef<number | null>(null);

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [stepIndex]);

  /** Also runs when the keyboard shrinks the scroll view. */
  function revealFocusedField(): void {
    if (focusedFieldY.current === null) return;
    scrollRef.current?.scrollTo({ y: focusedFieldY.current - SPACING.xxxl });
  }

  const align = step.itemCount ? 'left' : 'center';
  return (
    <PlayerFrame
      footer={<StepControls stepIndex={stepIndex} />}
      contentStyle={styles.content}
      scrollProps={{ ref: scrollRef, onLayout: revealFocusedField }}
    >
      <StepProgress stepIndex={stepIndex} stepCount={exercise.steps.length} position={position} />
      <View style={step.itemCount ? styles.countRow : styles.art}>
        {step.itemCount && (
          <Text variant="numeral" color="primary">
            {step.itemCount}
          </Text>
        )}
        <StepArt
          step={step}
          size={step.itemCount ? (isShort || hasLargeText ? 92 : 148) : stageSize}
          position={position}
        />
      </View>
      <FadeIn key={stepIndex} style={[styles.text, !step.itemCount && styles.promptArea]}>
        <Text
          testID="phase-label"
          role="heading"
          variant={isShort ? 'heading' : 'title'}
          align={align}
        >
          {step.title}
        </Text>
        <Text color="onSurfaceVariant" align={align}>
          {step.prompt}
        </Text>
      </FadeIn>
      {step.itemCount && (
        <ItemFields
          key={`fields-${stepIndex}`}
          itemCount={step.itemCount}
          title={step.title}
          items={namedItems[stepIndex] ?? []}
          onChange={(items) => onItemsChange({ ...namedItems, [stepIndex]: items })}
          onFocusChange={(fieldY) => {
            focusedFieldY.current = fieldY;
            revealFocusedField();
          }}
        />
      )}
    </PlayerFrame>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'flex-start', paddingBottom: SPACING.sm },
  art: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  countRow: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
  text: { gap: SPACING.xs, paddingBottom: SPACING.sm },
  // Three lines of prompt, so that the picture keeps its place from step to step.
  promptArea: { minHeight: 124 },
});
