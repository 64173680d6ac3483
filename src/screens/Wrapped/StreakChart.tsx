/** The month's days in rows of seven, with the longest run joined into a band. */
import Svg, { Circle, G, Rect, Text as SvgText } from 'react-native-svg';

import type { ChartProps } from './chartProps';
import { usePalette } from '../../theme/PaletteContext';
import { TEXT_VARIANTS } from '../../theme/typography';

const COLUMN_COUNT = 7;
const MARK_SIZE_RATIO = 0.84;
/** Hides the antialiased edge between two parts of the band. */
const SEAM_OVERLAP = 1;
const { fontFamily, fontSize } = TEXT_VARIANTS.smallStrong;

export function StreakChart({ wrapped: { days, longestRun }, width, height }: ChartProps) {
  const palette = usePalette();
  const rowCount = Math.ceil(days.length / COLUMN_COUNT);
  const cellWidth = width / COLUMN_COUNT;
  const cellHeight = Math.min(cellWidth * 1.2, height / rowCount);
  const radius = (Math.min(cellWidth, cellHeight) * MARK_SIZE_RATIO) / 2;

  return (
    <Svg width={width} height={cellHeight * rowCount}>
      {days.map(({ localDate, sessionCount }, dayIndex) => {
        const column = dayIndex % COLUMN_COUNT;
        const x = (column + 0.5) * cellWidth;
        const y = (Math.floor(dayIndex / COLUMN_COUNT) + 0.5) * cellHeight;
        const isInRun = localDate >= longestRun.firstDate && localDate <= longestRun.lastDate;
        const joinsNextDay =
          isInRun && localDate < longestRun.lastDate && column < COLUMN_COUNT - 1;
        return (
          <G key={localDate}>
            {joinsNextDay && (
              <Rect
                x={x}
                y={y - radius}
                width={cellWidth + SEAM_OVERLAP}
                height={2 * radius}
                fill={palette.primary}
              />
            )}
            {sessionCount > 0 && (
              <Circle
                cx={x}
                cy={y}
                r={radius}
                fill={isInRun ? palette.primary : palette.surfaceVariant}
              />
            )}
            <SvgText
              x={x}
              y={y + fontSize / 3}
              textAnchor="middle"
              fontFamily={fontFamily}
              fontSize={fontSize}
              fill={isInRun ? palette.onAction : palette.onSurfaceVariant}
            >
              {dayIndex + 1}
            </SvgText>
          </G>
        );
      })}
    </Svg>
  );
}
