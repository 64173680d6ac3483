/** The recommended practice, with its reason and caution, since Begin starts it at once. */
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ExerciseIcon } from '../../components/domain/ExerciseIcon';
import { IconTile } from '../../components/domain/IconTile';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import type { Recommendation } from '../../data/recommendations';
import { useLayout } from '../../hooks/useLayout';
import { useSessionLauncher } from '../../hooks/useSessionLauncher';
import { getExercisePhases, getNominalSeconds } from '../../rules/catalog';
import { formatDuration } from '../../rules/formatting';
import { SPACING } from '../../theme/metrics';

const ICON_SIZE = 56;

interface CardLayoutProps {
  eyebrow: string;
  title: string;
  icon: ReactNode;
  reason: string;
  caution?: string | null;
  onBegin(): void;
}

function CardLayout({ eyebrow, title, icon, reason, caution, onBegin }: CardLayoutProps) {
  const { hasLargeText } = useLayout();
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text variant="overline" color="onSurfaceVariant">
            {eyebrow}
          </Text>
          <Text testID="recommendation-title" role="heading" variant="heading">
            {title}
          </Text>
        </View>
        {!hasLargeText && icon}
      </View>
      <Text variant="caption">{reason}</Text>
      {caution && (
        <View style={styles.caution}>
          <Icon name="information-circle-outline" size={16} color="onSurfaceVariant" />
          <Text variant="small" color="onSurfaceVariant" style={styles.cautionText}>
            {caution}
          </Text>
        </View>
      )}
      <Button label="Begin" onPress={onBegin} style={styles.button} />
    </Card>
  );
}

interface RecommendationCardProps {
  recommendation: Recommendation;
}

export function RecommendationCard({ recommendation }: RecommendationCardProps) {
  const navigation = useNavigation();
  const { startExercise } = useSessionLauncher();

  if (recommendation.type === 'gratitude') {
    return (
      <CardLayout
        eyebrow="For you now"
        title="Gratitude journal"
        icon={<IconTile name="heart-outline" size={ICON_SIZE} />}
        reason={recommendation.reason}
        onBegin={() => navigation.navigate('JournalEditor', { type: 'gratitude' })}
      />
    );
  }

  const { exercise, reason } = recommendation;
  const seconds = getNominalSeconds(exercise, getExercisePhases(exercise, []));
  return (
    <CardLayout
      eyebrow={`For you now · ${formatDuration(seconds)}`}
      title={exercise.title}
      icon={<ExerciseIcon exercise={exercise} size={ICON_SIZE} />}
      reason={reason}
      caution={exercise.caution}
      onBegin={() => startExercise(exercise)}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1, gap: SPACING.xs },
  caution: { flexDirection: 'row', gap: SPACING.xs },
  cautionText: { flex: 1 },
  button: { marginTop: SPACING.sm },
});
