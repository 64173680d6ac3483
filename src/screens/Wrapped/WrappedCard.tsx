/** One wrapped card, which is also the image that gets shared. */
import type { Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { CardContent } from './wrappedCards';
import { ContourRings } from '../../components/domain/ContourRings';
import { EvergreenBackdrop } from '../../components/domain/EvergreenBackdrop';
import { Text } from '../../components/ui/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsTall } from '../../hooks/useIsTall';
import { useLayout } from '../../hooks/useLayout';
import { parseMonth, type Wrapped } from '../../rules/wrapped';
import { RADIUS, SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';
import type { TextVariant } from '../../theme/typography';

const BORDER_WIDTH = 1;
/** Fractions of the window's height, which leave room for the card's text and the controls. */
const CHART_HEIGHT_RATIO = 0.27;
const TALL_CHART_HEIGHT_RATIO = 0.33;
const MAX_SHORT_HEADLINE_LENGTH = 8;

interface WrappedCardProps {
  wrapped: Wrapped;
  content: CardContent;
  /** Receives the view to capture, which is opaque and has square corners. */
  imageRef?: Ref<View>;
}

/** Only a count gets `numeral`, in which a word can be wider than the card and break. */
function getHeadlineVariant(headline: string, isCompact: boolean): TextVariant {
  if (headline.length > MAX_SHORT_HEADLINE_LENGTH) return isCompact ? 'heading' : 'title';
  if (isCompact) return 'title';
  return /^\d/.test(headline) ? 'numeral' : 'display';
}

export function WrappedCard({ wrapped, content, imageRef }: WrappedCardProps) {
  const palette = usePalette();
  const { formatMonthName } = useFormatters();
  const { contentWidth, isShort, hasLargeText } = useLayout();
  const isTall = useIsTall();
  const { height: windowHeight } = useWindowDimensions();
  const { topic, headline, caption, Chart, chartLabel } = content;
  const isCompact = isShort || hasLargeText;
  const padding = isTall ? SPACING.xxl : SPACING.lg;
  const chartWidth = contentWidth - 2 * (padding + BORDER_WIDTH);
  const chartHeight = windowHeight * (isTall ? TALL_CHART_HEIGHT_RATIO : CHART_HEIGHT_RATIO);
  const monthStart = parseMonth(wrapped.month);

  return (
    <View style={[styles.frame, { borderColor: palette.divider }]}>
      <View
        ref={imageRef}
        collapsable={false}
        style={[styles.card, { padding, backgroundColor: palette.background }]}
      >
        <EvergreenBackdrop />
        <ContourRings size={contentWidth * 1.2} seed={topic.length} style={styles.ornament} />
        <View accessible role="img" aria-label={chartLabel} style={styles.chart}>
          <Chart wrapped={wrapped} width={chartWidth} height={chartHeight} />
        </View>
        <View accessible>
          <Text variant="overline" color="primary">
            {topic}
          </Text>
          <Text variant={getHeadlineVariant(headline, isCompact)}>{headline}</Text>
          <Text variant={isCompact ? 'caption' : 'prose'}>{caption}</Text>
        </View>
        <Text variant="small" color="onSurfaceVariant">
          Underfoot · {formatMonthName(monthStart)} {monthStart.getFullYear()}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, borderRadius: RADIUS.hero, borderWidth: BORDER_WIDTH, overflow: 'hidden' },
  card: { flexGrow: 1, gap: SPACING.md },
  ornament: { position: 'absolute', right: '-60%', bottom: '-30%', opacity: 0.3 },
  chart: { flexGrow: 1, justifyContent: 'center' },
});
