/** Chooses a step's picture by its subject. */
import { StyleSheet, View } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';

import { ContourRings } from '../../../components/domain/ContourRings';
import { Icon, type IconName } from '../../../components/ui/Icon';
import type { Sense, Step } from '../../../types/exercise';
import type { TimelinePosition } from '../../../types/timeline';
import { PulseGlow } from '../PulseGlow';
import { BodyFigure } from './BodyFigure';
import { ElementArt, isElement } from './ElementArt';

const SENSE_ICONS: Record<Sense, IconName> = {
  sight: 'eye-outline',
  touch: 'hand-left-outline',
  sound: 'ear-outline',
  smell: 'flower-outline',
  taste: 'cafe-outline',
};

interface StepArtProps {
  step: Step;
  size: number;
  position: DerivedValue<TimelinePosition>;
}

function isSense(subject: Step['subject']): subject is Sense {
  return subject in SENSE_ICONS;
}

export function StepArt({ step, size, position }: StepArtProps) {
  const { subject, itemCount, muscleAction } = step;

  function renderPicture() {
    if (isElement(subject)) return <ElementArt element={subject} size={size} />;
    if (!isSense(subject)) {
      return (
        <BodyFigure
          region={subject}
          isTense={muscleAction === 'tense'}
          size={size}
          position={position}
        />
      );
    }
    return (
      <ContourRings size={size} ringCount={Math.round(size / 13)} innerRadius={36} seed={itemCount}>
        <Icon name={SENSE_ICONS[subject]} size={size * 0.2} color="primary" />
      </ContourRings>
    );
  }

  return (
    <View aria-hidden style={styles.art}>
      {renderPicture()}
      <PulseGlow size={size} position={position} restingOpacity={0} />
    </View>
  );
}

const styles = StyleSheet.create({
  art: { alignItems: 'center', justifyContent: 'center' },
});
