/** The home tab: SOS first, then the daily check-in and the shortcuts. */
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { DailyCards } from './DailyCards';
import { Shortcuts } from './Shortcuts';
import { SosHero } from './SosHero';
import { CornerRings } from '../../components/domain/CornerRings';
import { TabHeader } from '../../components/domain/TabHeader';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { useAppStore } from '../../hooks/appContext';
import { useFormatters } from '../../hooks/useFormatters';
import { useLayout } from '../../hooks/useLayout';
import { getGreeting } from '../../rules/greeting';
import { SPACING } from '../../theme/metrics';

/** Beyond this scroll offset the title of the SOS hero is hidden, so the header shows SOS. */
const HERO_HIDDEN_OFFSET = 40;

export function TodayScreen() {
  const navigation = useNavigation();
  const now = useAppStore('device', (state) => state.now);
  const { formatLongDate } = useFormatters();
  const { isShort, hasLargeText } = useLayout();
  const [isHeroHidden, setIsHeroHidden] = useState(false);
  // Where the cards overflow the screen, the shortcuts go above them, so relief needs no scrolling.
  const isCompact = isShort || hasLargeText;

  return (
    <Screen
      header={
        <TabHeader
          eyebrow={formatLongDate(now)}
          title={isCompact ? 'Today' : getGreeting(now)}
          hasSos={isCompact && isHeroHidden}
        />
      }
      backdrop={<CornerRings />}
      contentStyle={styles.content}
      scrollProps={{
        scrollEventThrottle: 16,
        onScroll: ({ nativeEvent }) =>
          setIsHeroHidden(nativeEvent.contentOffset.y > HERO_HIDDEN_OFFSET),
      }}
    >
      <SosHero />
      {isCompact && <Shortcuts />}
      <DailyCards />
      {!isCompact && <Shortcuts />}
      <Button
        label="Need someone to talk to?"
        variant="text"
        onPress={() => navigation.navigate('Support')}
        style={styles.support}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingBottom: SPACING.md },
  support: { marginTop: 'auto' },
});
