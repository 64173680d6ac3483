/** The last 28 days as four weeks that end today. A press on a day lists its records. */
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DayRecords } from './DayRecords';
import { HeatmapCell } from './HeatmapCell';
import { Card } from '../../components/ui/Card';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { parseLocalDate } from '../../rules/dates';
import { SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';
import type { DayTotals } from '../../types/records';

const WEEK_LENGTH = 7;

interface HeatmapCardProps {
  days: DayTotals[];
}

export function HeatmapCard({ days }: HeatmapCardProps) {
  const palette = usePalette();
  const { formatLongDate, formatWeekdayInitial } = useFormatters();
  // The date outlives the sheet's visibility, so that its content stays while it fades out.
  const [selection, setSelection] = useState<{ localDate: string; isVisible: boolean }>();
  const weeks = Array.from({ length: days.length / WEEK_LENGTH }, (_, weekIndex) =>
    days.slice(weekIndex * WEEK_LENGTH, (weekIndex + 1) * WEEK_LENGTH),
  );

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="bodyStrong">
          Last {days.length} days
        </Text>
        <View aria-hidden style={styles.legend}>
          <Text variant="small" color="onSurfaceVariant">
            Less
          </Text>
          {palette.heatmap.map((backgroundColor) => (
            <View key={backgroundColor} style={[styles.swatch, { backgroundColor }]} />
          ))}
          <Text variant="small" color="onSurfaceVariant">
            More
          </Text>
        </View>
      </View>
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {days.slice(0, WEEK_LENGTH).map(({ localDate }) => (
          <Text
            key={localDate}
            variant="small"
            color="onSurfaceVariant"
            align="center"
            style={styles.weekday}
          >
            {formatWeekdayInitial(parseLocalDate(localDate))}
          </Text>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((day) => (
            <HeatmapCell
              key={day.localDate}
              day={day}
              isToday={day === days[days.length - 1]}
              onPress={() => setSelection({ localDate: day.localDate, isVisible: true })}
            />
          ))}
        </View>
      ))}
      {selection && (
        <Sheet
          isVisible={selection.isVisible}
          title={formatLongDate(parseLocalDate(selection.localDate))}
          onClose={() => setSelection({ ...selection, isVisible: false })}
        >
          <DayRecords key={selection.localDate} localDate={selection.localDate} />
        </Sheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.lg },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  legend: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  swatch: { width: SPACING.md, height: SPACING.md, borderRadius: SPACING.xs },
  week: { flexDirection: 'row' },
  weekdays: { paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  weekday: { flex: 1 },
});
