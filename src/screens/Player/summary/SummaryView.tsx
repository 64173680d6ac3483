/** After a session: its numbers, "How do you feel now?" and the ways on. */
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';

import { useStageSize } from '../useStageSize';
import { FeelingCard } from './FeelingCard';
import { SaveItemsCard } from './SaveItemsCard';
import { SummaryStats } from './SummaryStats';
import { ContourRings } from '../../../components/domain/ContourRings';
import { Button } from '../../../components/ui/Button';
import { Callout } from '../../../components/ui/Callout';
import { Icon } from '../../../components/ui/Icon';
import { Screen } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';
import { useAppStore, useServices } from '../../../hooks/appContext';
import { useAccess } from '../../../hooks/useAccess';
import { useLayout } from '../../../hooks/useLayout';
import { createSessionRecord, MIN_COMPLETED_SECONDS } from '../../../rules/session/record';
import { SPACING } from '../../../theme/metrics';
import { useOpenSession, useSessionActions } from '../sessionHooks';
import type { NamedItems } from '../steps/ItemFields';

const RESERVED_HEIGHT = 610;
const SMALL_RINGS_SIZE = 96;

function SummaryActions() {
  const navigation = useNavigation();
  const canAccess = useAccess();
  const { exercise, origin } = useOpenSession((session) => session.request);
  const { begin } = useSessionActions();
  return (
    <>
      <Button label="Done" onPress={() => navigation.goBack()} />
      <View style={styles.links}>
        {(origin === 'anchor' || canAccess(exercise)) && (
          <Button label="Go again" variant="text" onPress={begin} />
        )}
        {origin === 'sos' && (
          <Button
            label="Get help now"
            variant="text"
            onPress={() => navigation.navigate('Support')}
          />
        )}
      </View>
    </>
  );
}

export function SummaryView({ namedItems }: { namedItems: NamedItems }) {
  const { accessibility } = useServices();
  const { isShort, hasLargeText } = useLayout();
  const stageSize = useStageSize(RESERVED_HEIGHT);
  const session = useOpenSession((current) => current);
  const hasSaveFailed = useAppStore('session', (state) => state.hasSaveFailed);
  const { retrySave } = useSessionActions();
  const scrollRef = useRef<ScrollView>(null);

  const { calmSeconds, breaths, completed } = createSessionRecord(session, []);
  const { exercise } = session.request;
  const title = completed ? 'You stayed with it.' : 'A moment is a start.';
  const hasNamedItems = Object.keys(namedItems).length > 0;
  const ringsSize = isShort || hasLargeText || hasNamedItems ? SMALL_RINGS_SIZE : stageSize;

  useEffect(() => accessibility.announce(title), [accessibility, title]);

  /** The reply to a picked state is at the end, which a small screen does not show. */
  function revealReply(): void {
    if (session.postState) scrollRef.current?.scrollToEnd();
  }

  return (
    <Screen
      footer={<SummaryActions />}
      contentStyle={isShort && styles.shortContent}
      scrollProps={{ ref: scrollRef, onContentSizeChange: revealReply }}
    >
      <View style={styles.hero}>
        <ContourRings
          size={ringsSize}
          ringCount={Math.round(ringsSize / 13)}
          innerRadius={32}
          seed={2}
        >
          <Icon name="checkmark" size={ringsSize / 6} color="primary" />
        </ContourRings>
        <Text role="heading" variant={isShort ? 'heading' : 'title'} align="center">
          {title}
        </Text>
      </View>
      {hasSaveFailed && (
        <Callout
          isError
          message="This session couldn’t be saved to your phone yet."
          action={{ label: 'Try again', onPress: retrySave }}
        />
      )}
      <SummaryStats
        calmSeconds={calmSeconds}
        breaths={exercise.steps.length > 0 ? null : breaths}
      />
      <SaveItemsCard exercise={exercise} namedItems={namedItems} />
      <FeelingCard />
      {!completed && (
        <Text variant="caption" color="onSurfaceVariant" align="center">
          Journey counts sessions of {MIN_COMPLETED_SECONDS} seconds or more.
        </Text>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  shortContent: { gap: SPACING.md, paddingBottom: SPACING.sm },
  hero: { alignItems: 'center', gap: SPACING.sm },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});
