/** The check-in prompt, or else today's state with its recommendation. */
import { StyleSheet } from 'react-native';

import { CheckInPrompt } from './CheckInPrompt';
import { RecommendationCard } from './RecommendationCard';
import { TodayStateCard } from './TodayStateCard';
import { Card } from '../../components/ui/Card';
import { useAppStore } from '../../hooks/appContext';
import { getRecommendation } from '../../rules/recommendation';
import { getTodayState } from '../../rules/todayState';

export function DailyCards() {
  const now = useAppStore('device', (state) => state.now);
  const entitlement = useAppStore('entitlement', (state) => state.entitlement);
  const isLoaded = useAppStore('history', (state) => state.isLoaded);
  const checkIns = useAppStore('history', (state) => state.recentCheckIns);
  const sessions = useAppStore('history', (state) => state.recentSessions);
  const todayState = getTodayState(checkIns, sessions, now);

  if (!isLoaded) return <Card aria-hidden style={styles.placeholder} />;
  if (!todayState) return <CheckInPrompt />;
  return (
    <>
      <TodayStateCard todayState={todayState} />
      <RecommendationCard recommendation={getRecommendation(todayState, entitlement, now)} />
    </>
  );
}

const styles = StyleSheet.create({
  // The height of the prompt, so that the controls around it stay in place when it loads.
  placeholder: { height: 260 },
});
