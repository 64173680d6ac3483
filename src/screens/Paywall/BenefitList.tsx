/** What premium adds. */
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { BUILTIN_EXERCISES } from '../../data/exercises';
import { useLayout } from '../../hooks/useLayout';
import { FREE_ANCHORS_PER_DAY } from '../../rules/access';
import { RADIUS, SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';
import { MAX_ANCHORS_PER_DAY } from '../../types/records';

const BADGE_SIZE = 40;
const PREMIUM_EXERCISE_COUNT = BUILTIN_EXERCISES.filter(({ premium }) => premium).length;

const BENEFITS: { icon: IconName; title: string; detail: string }[] = [
  {
    icon: 'leaf-outline',
    title: `${PREMIUM_EXERCISE_COUNT} more practices`,
    detail: 'Sleep, body scan, taps and more',
  },
  {
    icon: 'options-outline',
    title: 'Your own breath patterns',
    detail: 'Build and save any rhythm',
  },
  { icon: 'sparkles-outline', title: 'Monthly wrapped', detail: 'A look back at each month' },
  {
    icon: 'notifications-outline',
    title: `Up to ${MAX_ANCHORS_PER_DAY} anchors a day`,
    detail: `The free plan has ${FREE_ANCHORS_PER_DAY}`,
  },
];

export function BenefitList() {
  const palette = usePalette();
  const { isShort } = useLayout();

  if (isShort) {
    return (
      <View style={styles.compactList}>
        {BENEFITS.map(({ icon, title }) => (
          <View key={title} style={styles.benefit}>
            <Icon name={icon} size={20} color="primary" />
            <Text variant="captionStrong" style={styles.text}>
              {title}
            </Text>
          </View>
        ))}
      </View>
    );
  }
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ icon, title, detail }) => (
        <View key={title} accessible style={styles.benefit}>
          <View style={[styles.badge, { backgroundColor: palette.surfaceVariant }]}>
            <Icon name={icon} size={20} color="primary" />
          </View>
          <View style={styles.text}>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="caption" color="onSurfaceVariant">
              {detail}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  compactList: { gap: SPACING.xs },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flex: 1 },
});
