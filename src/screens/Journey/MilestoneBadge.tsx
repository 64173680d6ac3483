/** A milestone's own contour outline: in colour once unlocked, and until then filling outward. */
import { StyleSheet, View } from 'react-native';

import { ContourLines } from '../../components/domain/ContourRings';
import { Icon, type IconName } from '../../components/ui/Icon';
import type { MilestoneId } from '../../data/milestones';
import type { Milestone } from '../../rules/milestones';
import { RADIUS } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';
import type { ColorToken } from '../../theme/palettes';

const INNER_RADIUS = 44;

interface BadgeDesign {
  icon: IconName;
  color: ColorToken;
  seed: number;
  ringCount: number;
}

const BADGE_DESIGNS: Record<MilestoneId, BadgeDesign> = {
  'first-session': { icon: 'footsteps', color: 'ventral', seed: 1, ringCount: 6 },
  'first-entry': { icon: 'pencil', color: 'dorsal', seed: 2.3, ringCount: 6 },
  'streak-3': { icon: 'leaf', color: 'mobilized', seed: 3.1, ringCount: 6 },
  'streak-7': { icon: 'flower', color: 'sympathetic', seed: 4.6, ringCount: 7 },
  'check-ins-10': { icon: 'heart', color: 'sympathetic', seed: 5.2, ringCount: 7 },
  'minutes-100': { icon: 'hourglass', color: 'ventral', seed: 6.8, ringCount: 8 },
  'breaths-1000': { icon: 'cloud', color: 'dorsal', seed: 7.5, ringCount: 8 },
  'streak-30': { icon: 'sunny', color: 'mobilized', seed: 8.9, ringCount: 9 },
};

interface MilestoneBadgeProps {
  milestone: Milestone;
  size: number;
}

export function MilestoneBadge({ milestone, size }: MilestoneBadgeProps) {
  const palette = usePalette();
  const { icon, color, seed, ringCount } = BADGE_DESIGNS[milestone.id];
  const isUnlocked = milestone.unlockedAt !== null;
  const progress = isUnlocked ? 1 : milestone.value / milestone.target;
  const coloredRingCount = Math.floor(progress * ringCount);
  const outline = { size, seed, ringCount, innerRadius: INNER_RADIUS };
  const discSize = (size * INNER_RADIUS) / 100;

  return (
    <View style={[styles.center, { width: size, height: size }]}>
      <View style={[StyleSheet.absoluteFill, styles.remainingRings]}>
        <ContourLines
          {...outline}
          colors={[palette.outline]}
          isFilled={false}
          startIndex={coloredRingCount}
        />
      </View>
      <View style={StyleSheet.absoluteFill}>
        <ContourLines
          {...outline}
          colors={[palette[color]]}
          isFilled={isUnlocked}
          endIndex={coloredRingCount}
        />
      </View>
      <View
        style={[
          styles.center,
          styles.disc,
          { width: discSize, height: discSize },
          isUnlocked && { backgroundColor: palette[color] },
        ]}
      >
        <Icon name={icon} size={discSize * 0.52} color={isUnlocked ? 'surface' : 'outline'} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center' },
  remainingRings: { opacity: 0.5 },
  disc: { borderRadius: RADIUS.pill },
});
