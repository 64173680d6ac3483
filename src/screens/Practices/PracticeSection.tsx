/** One group of exercises under its heading. Breath also holds the custom patterns. */
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { CustomPatterns } from './CustomPatterns';
import { ExerciseRow } from './ExerciseRow';
import { ListGroup } from '../../components/ui/ListGroup';
import { Text } from '../../components/ui/Text';
import { BUILTIN_EXERCISES } from '../../data/exercises';
import type { PracticeGroup } from '../../data/practiceGroups';
import { SPACING } from '../../theme/metrics';

interface PracticeSectionProps {
  group: PracticeGroup;
}

export const PracticeSection = memo(function PracticeSection({ group }: PracticeSectionProps) {
  const exercises = BUILTIN_EXERCISES.filter(({ category }) => group.categories.includes(category));
  return (
    <View style={styles.section}>
      <View>
        <Text role="heading" variant="heading">
          {group.title}
        </Text>
        <Text variant="caption" color="onSurfaceVariant">
          {group.description}
        </Text>
      </View>
      <ListGroup>
        {exercises.map((exercise) => (
          <ExerciseRow key={exercise.id} exercise={exercise} />
        ))}
      </ListGroup>
      {group.categories.includes('breath') && <CustomPatterns />}
    </View>
  );
});

const styles = StyleSheet.create({
  section: { gap: SPACING.md, paddingTop: SPACING.xs },
});
