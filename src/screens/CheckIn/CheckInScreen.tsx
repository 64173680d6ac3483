/** Records a body state and an optional intensity. */
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { IntensityField } from './IntensityField';
import { StateCards } from './StateCards';
import { Button } from '../../components/ui/Button';
import { Callout } from '../../components/ui/Callout';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Text } from '../../components/ui/Text';
import { useServices, useStores } from '../../hooks/appContext';
import { useIsTall } from '../../hooks/useIsTall';
import { useLayout } from '../../hooks/useLayout';
import { toLocalDate } from '../../rules/dates';
import { SPACING } from '../../theme/metrics';
import type { RootScreenProps } from '../../types/navigation';

const QUESTION = 'What’s closest to how you feel?';

export function CheckInScreen({ navigation, route }: RootScreenProps<'CheckIn'>) {
  const { createId } = useServices();
  const { history } = useStores();
  const { isShort } = useLayout();
  const isTall = useIsTall();
  const [state, setState] = useState(route.params?.state ?? null);
  const [intensity, setIntensity] = useState<number | null>(null);
  const [saveStatus, setSaveStatus] = useState<'idle' | 'saving' | 'failed'>('idle');

  async function saveCheckIn(): Promise<void> {
    if (!state || saveStatus === 'saving') return;
    const now = new Date();
    setSaveStatus('saving');
    try {
      await history.getState().saveCheckIn({
        id: createId(),
        at: now.toISOString(),
        localDate: toLocalDate(now),
        state,
        intensity,
      });
      navigation.goBack();
    } catch {
      setSaveStatus('failed');
    }
  }

  return (
    <Screen
      header={<ScreenHeader title="Check in" dismissal="close" />}
      contentStyle={isShort && styles.shortContent}
      footer={
        <>
          {saveStatus === 'failed' && (
            <Callout isError message="Your check-in couldn’t be saved. Please try again." />
          )}
          <Button
            label="Save"
            disabled={!state}
            isBusy={saveStatus === 'saving'}
            onPress={saveCheckIn}
          />
        </>
      }
    >
      <Text role="heading" variant={isTall ? 'title' : 'heading'}>
        {QUESTION}
      </Text>
      <StateCards label={QUESTION} value={state} onChange={setState} />
      <IntensityField value={intensity} color={state ?? 'primary'} onChange={setIntensity} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  shortContent: { gap: SPACING.xs, paddingTop: 0, paddingBottom: SPACING.sm },
});
