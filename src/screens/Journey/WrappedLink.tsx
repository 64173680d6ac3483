/** The card that opens last month's wrapped, or the paywall while that is locked. */
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { ContourRings } from '../../components/domain/ContourRings';
import { EvergreenBackdrop } from '../../components/domain/EvergreenBackdrop';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useAccess } from '../../hooks/useAccess';
import { useFormatters } from '../../hooks/useFormatters';
import { useLayout } from '../../hooks/useLayout';
import { parseMonth } from '../../rules/wrapped';
import { RADIUS, SPACING } from '../../theme/metrics';
import { PaletteContext } from '../../theme/PaletteContext';
import { PLAYER_PALETTE } from '../../theme/palettes';

/** Keeps the rings clear of the text on a narrow phone. */
const RINGS_SIZE_RATIO = 0.54;

interface WrappedLinkProps {
  month: string;
  hasWrapped: boolean;
}

export function WrappedLink({ month, hasWrapped }: WrappedLinkProps) {
  const navigation = useNavigation();
  const { contentWidth, hasLargeText } = useLayout();
  const ringsSize = contentWidth * RINGS_SIZE_RATIO;
  const isLocked = !useAccess()('wrapped');
  const title = `Your ${useFormatters().formatMonthName(parseMonth(month))}`;
  const message = hasWrapped ? 'How you felt, and what helped.' : 'Not enough practice last month.';

  function openWrapped(): void {
    if (isLocked) navigation.navigate('Paywall', { destination: { type: 'wrapped' } });
    else navigation.navigate('Wrapped');
  }

  return (
    <PaletteContext value={PLAYER_PALETTE}>
      <Touchable
        aria-label={`Monthly wrapped, ${title}. ${message}${isLocked ? ' Premium, locked' : ''}`}
        onPress={openWrapped}
        style={styles.card}
      >
        <EvergreenBackdrop />
        {!hasLargeText && (
          <ContourRings
            size={ringsSize}
            ringCount={14}
            innerRadius={20}
            seed={3}
            style={[styles.rings, { right: -ringsSize / 3 }]}
          >
            <Icon name={isLocked ? 'lock-closed' : 'arrow-forward'} size={20} color="primary" />
          </ContourRings>
        )}
        <View style={[styles.text, !hasLargeText && styles.narrowText]}>
          <Text variant="overline" color="primary">
            Monthly wrapped
          </Text>
          <Text variant="heading">{title}</Text>
          <Text variant="caption" color="onSurfaceVariant">
            {message}
          </Text>
          {isLocked && (
            <Text variant="smallStrong" color="primary">
              Premium
            </Text>
          )}
        </View>
      </Touchable>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 132,
    justifyContent: 'center',
    padding: SPACING.xl,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
    backgroundColor: PLAYER_PALETTE.background,
  },
  rings: { position: 'absolute' },
  text: { gap: SPACING.xs },
  narrowText: { paddingRight: 72 },
});
