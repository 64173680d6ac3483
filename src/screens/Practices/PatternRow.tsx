/** A custom pattern in the list. While the builder is locked, Delete takes the place of Edit. */
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ExerciseRow } from './ExerciseRow';
import { DeletePatternSheet } from '../../components/domain/DeletePatternSheet';
import { IconButton } from '../../components/ui/IconButton';
import { useAccess } from '../../hooks/useAccess';
import { useLayout } from '../../hooks/useLayout';
import { createPatternExercise } from '../../rules/catalog';
import { SPACING } from '../../theme/metrics';
import type { Pattern } from '../../types/records';

interface PatternRowProps {
  pattern: Pattern;
}

export function PatternRow({ pattern }: PatternRowProps) {
  const navigation = useNavigation();
  const canAccess = useAccess();
  const { hasLargeText } = useLayout();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  return (
    <View style={hasLargeText ? styles.column : styles.row}>
      <View style={hasLargeText ? styles.columnExercise : styles.rowExercise}>
        <ExerciseRow exercise={createPatternExercise(pattern)} />
      </View>
      {canAccess('builder') ? (
        <IconButton
          icon="options-outline"
          label={`Edit ${pattern.name}`}
          onPress={() => navigation.navigate('PatternBuilder', { patternId: pattern.id })}
        />
      ) : (
        <IconButton
          icon="trash-outline"
          label={`Delete ${pattern.name}`}
          onPress={() => setIsConfirmingDelete(true)}
        />
      )}
      <DeletePatternSheet
        pattern={pattern}
        isVisible={isConfirmingDelete}
        onClose={() => setIsConfirmingDelete(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  column: { alignItems: 'flex-end', paddingBottom: SPACING.md },
  rowExercise: { flex: 1 },
  columnExercise: { alignSelf: 'stretch' },
});
