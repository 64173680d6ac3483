/** Last month's wrapped, or the reason why there is none to show. */
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { WrappedFrame } from './WrappedFrame';
import { WrappedPager } from './WrappedPager';
import { EmptyState } from '../../components/domain/EmptyState';
import { Button } from '../../components/ui/Button';
import { useAppStore } from '../../hooks/appContext';
import { useAccess } from '../../hooks/useAccess';
import { useProgressQuery } from '../../hooks/useProgressQuery';
import { getMonth, toLocalDate } from '../../rules/dates';
import { getPreviousMonth, MIN_WRAPPED_SESSION_COUNT } from '../../rules/wrapped';
import { PaletteContext } from '../../theme/PaletteContext';
import { PLAYER_PALETTE } from '../../theme/palettes';

function LockedWrapped({ month }: { month: string }) {
  const navigation = useNavigation();
  return (
    <WrappedFrame month={month}>
      <EmptyState
        icon="lock-closed-outline"
        title="Wrapped is part of Premium"
        message="Your history is all still here, in Journey."
      >
        <Button label="See Premium" onPress={() => navigation.navigate('Paywall')} />
      </EmptyState>
    </WrappedFrame>
  );
}

function UnlockedWrapped({ month }: { month: string }) {
  const navigation = useNavigation();
  const readWrapped = useAppStore('progress', (state) => state.readWrapped);
  const query = useProgressQuery(readWrapped, month);

  if (query.status === 'loaded' && query.data) return <WrappedPager wrapped={query.data} />;
  return (
    <WrappedFrame month={month}>
      {query.status === 'loading' && (
        <ActivityIndicator
          aria-label="Loading your month"
          color={PLAYER_PALETTE.primary}
          style={styles.spinner}
        />
      )}
      {query.status === 'loaded' && (
        <EmptyState
          icon="calendar-clear-outline"
          title="Not enough practice last month."
          message={`Any month with ${MIN_WRAPPED_SESSION_COUNT} sessions gets its own look back, on the 1st of the next.`}
        >
          <Button
            label="Choose a practice"
            onPress={() => navigation.navigate('Tabs', { screen: 'Practices' }, { pop: true })}
          />
        </EmptyState>
      )}
      {query.status === 'failed' && (
        <EmptyState
          icon="alert-circle-outline"
          title="Your month couldn’t be read"
          message="Nothing was changed. It is all still on your phone."
        >
          <Button label="Try again" onPress={query.retry} />
        </EmptyState>
      )}
    </WrappedFrame>
  );
}

export function WrappedScreen() {
  const isUnlocked = useAccess()('wrapped');
  // Fixed on opening, so that midnight on the 1st does not replace the cards.
  const [month] = useState(() => getPreviousMonth(getMonth(toLocalDate(Date.now()))));
  return (
    <PaletteContext value={PLAYER_PALETTE}>
      {isUnlocked ? <UnlockedWrapped month={month} /> : <LockedWrapped month={month} />}
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1 },
});
