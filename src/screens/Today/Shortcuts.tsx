/** Two free ways to relief besides SOS, and the journal. */
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/ui/Card';
import { Icon, type IconName } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { EXERCISES } from '../../data/exercises';
import { useLayout } from '../../hooks/useLayout';
import { useSessionLauncher } from '../../hooks/useSessionLauncher';
import { SPACING } from '../../theme/metrics';

interface ShortcutProps {
  label: string;
  icon: IconName;
  onPress(): void;
}

function Shortcut({ label, icon, onPress }: ShortcutProps) {
  const { hasLargeText } = useLayout();
  return (
    <Card
      aria-label={label}
      onPress={onPress}
      style={hasLargeText ? styles.wideShortcut : styles.shortcut}
    >
      <Icon name={icon} size={24} color="primary" />
      <Text variant="bodyStrong">{label}</Text>
    </Card>
  );
}

export function Shortcuts() {
  const navigation = useNavigation();
  const { openExercise } = useSessionLauncher();
  const { hasLargeText } = useLayout();
  return (
    <View style={[styles.shortcuts, !hasLargeText && styles.row]}>
      <Shortcut
        label="Trace"
        icon="finger-print-outline"
        onPress={() => openExercise(EXERCISES.traceSquare)}
      />
      <Shortcut
        label="Exhale"
        icon="cloud-outline"
        onPress={() => openExercise(EXERCISES.activeExhale)}
      />
      <Shortcut
        label="Journal"
        icon="create-outline"
        onPress={() => navigation.navigate('Journal')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  shortcuts: { gap: SPACING.md },
  row: { flexDirection: 'row' },
  shortcut: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
  },
  wideShortcut: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});
