/** A row of chips, one for each group, that keeps the active chip in view. */
import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { PRACTICE_GROUPS } from '../../data/practiceGroups';
import { useAppStore } from '../../hooks/appContext';
import { useLayout } from '../../hooks/useLayout';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';

interface GroupChipsProps {
  activeIndex: number;
  onSelect(index: number): void;
}

export function GroupChips({ activeIndex, onSelect }: GroupChipsProps) {
  const palette = usePalette();
  const { gutter, contentWidth } = useLayout();
  const reducesMotion = useAppStore('device', (state) => state.reducesMotion);
  const scrollRef = useRef<ScrollView>(null);
  const chipCenters = useRef<number[]>([]);

  useEffect(() => {
    const x = Math.max(0, (chipCenters.current[activeIndex] ?? 0) - contentWidth / 2);
    scrollRef.current?.scrollTo({ x, animated: !reducesMotion });
  }, [activeIndex, contentWidth, reducesMotion]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      // iOS ignores a tap on the status bar when more than one scroll view accepts it.
      scrollsToTop={false}
      style={[styles.scroller, { marginHorizontal: -gutter }]}
      contentContainerStyle={{ paddingHorizontal: gutter }}
    >
      <View role="radiogroup" aria-label="Jump to a group" style={styles.chips}>
        {PRACTICE_GROUPS.map(({ title }, index) => {
          const isActive = index === activeIndex;
          return (
            <Touchable
              key={title}
              role="radio"
              aria-checked={isActive}
              onPress={() => onSelect(index)}
              onLayout={({ nativeEvent: { layout } }) => {
                chipCenters.current[index] = layout.x + layout.width / 2;
              }}
              style={[
                styles.chip,
                { backgroundColor: isActive ? palette.action : palette.surfaceVariant },
              ]}
            >
              <Text variant="captionStrong" color={isActive ? 'onAction' : 'onSurface'}>
                {title}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginTop: SPACING.md },
  chips: { flexDirection: 'row', gap: SPACING.sm },
  chip: {
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
  },
});
