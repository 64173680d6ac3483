/** The Journey tab: how practice has been going, without pressure. */
import { StyleSheet } from 'react-native';

import { FirstDayCard } from './FirstDayCard';
import { HeatmapCard } from './HeatmapCard';
import { HelpfulExercises } from './HelpfulExercises';
import { JourneyPlaceholder } from './JourneyPlaceholder';
import { MilestoneGrid } from './MilestoneGrid';
import { PresenceCard } from './PresenceCard';
import { TotalsCard } from './TotalsCard';
import { WrappedLink } from './WrappedLink';
import { EmptyState } from '../../components/domain/EmptyState';
import { TabHeader } from '../../components/domain/TabHeader';
import { Button } from '../../components/ui/Button';
import { Callout } from '../../components/ui/Callout';
import { FadeIn } from '../../components/ui/FadeIn';
import { Screen } from '../../components/ui/Screen';
import { useAppStore } from '../../hooks/appContext';
import { useProgressQuery } from '../../hooks/useProgressQuery';
import { useSetting } from '../../hooks/useSetting';
import { toLocalDate } from '../../rules/dates';
import { selectVisibleMilestones } from '../../rules/milestones';
import type { Journey } from '../../stores/progress/progressStore';
import { SPACING } from '../../theme/metrics';

interface JourneyContentProps {
  journey: Journey;
  today: string;
  onRetry(): void;
}

function JourneyContent({ journey, today, onRetry }: JourneyContentProps) {
  const [hidesScores] = useSetting('hidesScores');
  const { totals, isComplete } = journey;
  return (
    <FadeIn style={styles.content}>
      {!isComplete && (
        <Callout
          isError
          message="Some of your history couldn’t be read, so these figures may be low. It is still on your phone."
          action={{ label: 'Try again', onPress: onRetry }}
        />
      )}
      {isComplete && totals.sessionCount === 0 && <FirstDayCard />}
      {!hidesScores && <PresenceCard presence={journey.presence} />}
      <HeatmapCard days={journey.recentDays} />
      <TotalsCard totals={totals} streak={hidesScores ? null : journey.streak} />
      {isComplete && (
        <>
          <WrappedLink month={journey.wrappedMonth} hasWrapped={journey.hasWrapped} />
          <HelpfulExercises today={today} />
        </>
      )}
      <MilestoneGrid milestones={selectVisibleMilestones(journey.milestones, hidesScores)} />
    </FadeIn>
  );
}

export function JourneyScreen() {
  const today = useAppStore('device', ({ now }) => toLocalDate(now));
  const readJourney = useAppStore('progress', (state) => state.readJourney);
  const query = useProgressQuery(readJourney, today);

  return (
    <Screen header={<TabHeader title="Journey" />}>
      {query.status === 'loading' && <JourneyPlaceholder />}
      {query.status === 'loaded' && (
        <JourneyContent journey={query.data} today={today} onRetry={query.retry} />
      )}
      {query.status === 'failed' && (
        <EmptyState
          icon="alert-circle-outline"
          title="Your journey couldn’t be read"
          message="Nothing was changed. It is all still on your phone."
        >
          <Button label="Try again" onPress={query.retry} />
        </EmptyState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg },
});
