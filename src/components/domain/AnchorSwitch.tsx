/** Turns anchors on or off, and says why fewer than expected will arrive. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppStore, useServices } from '../../hooks/appContext';
import { useAnchorsPerDay } from '../../hooks/useAnchorsPerDay';
import { useSetting } from '../../hooks/useSetting';
import { pluralize } from '../../rules/formatting';
import { fitAnchorCount, MIN_ANCHOR_GAP_MINUTES } from '../../rules/wakingWindow';
import { SPACING } from '../../theme/metrics';
import { Callout } from '../ui/Callout';
import type { ListRowProps } from '../ui/ListRow';
import { SwitchRow } from '../ui/SwitchRow';

type AnchorSwitchProps = Pick<ListRowProps, 'title' | 'subtitle' | 'icon'>;

const NOTIFICATIONS_OFF = 'Notifications are off in system settings';

/** Returns the most pressing notice, or null when anchors will arrive as set. */
function useAnchorNotice(): ReactElement | null {
  const { links } = useServices();
  const anchors = useAppStore('anchors', (state) => state);
  const settings = useAppStore('settings', (state) => state.settings);
  const anchorsPerDay = useAnchorsPerDay();
  const fittedCount = fitAnchorCount(settings, anchorsPerDay);

  if (anchors.permission === 'blocked') {
    const action = { label: 'Open system settings', onPress: links.openSystemSettings };
    return <Callout icon="notifications-off-outline" message={NOTIFICATIONS_OFF} action={action} />;
  }
  if (!settings.anchorsOn) return null;
  if (anchors.permission === 'askable' && !anchors.isRequestingPermission) {
    const action = { label: 'Allow notifications', onPress: anchors.enableAnchors };
    return <Callout icon="notifications-off-outline" message={NOTIFICATIONS_OFF} action={action} />;
  }
  if (anchors.hasSchedulingError) {
    const action = { label: 'Try again', onPress: anchors.reconcile };
    return <Callout isError message="Your reminders couldn’t be updated." action={action} />;
  }
  if (fittedCount === anchorsPerDay) return null;
  const reminders = `${fittedCount} ${pluralize(fittedCount, 'reminder')}`;
  return (
    <Callout
      message={`Your waking hours fit ${reminders} a day, as they come at least ${MIN_ANCHOR_GAP_MINUTES} minutes apart.`}
    />
  );
}

export function AnchorSwitch(rowProps: AnchorSwitchProps) {
  const [anchorsOn, setAnchorsOn] = useSetting('anchorsOn');
  const enableAnchors = useAppStore('anchors', (state) => state.enableAnchors);
  const notice = useAnchorNotice();
  return (
    <View>
      <SwitchRow
        {...rowProps}
        value={anchorsOn}
        onChange={(isOn) => (isOn ? void enableAnchors() : setAnchorsOn(false))}
      />
      {notice && <View style={styles.notice}>{notice}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingBottom: SPACING.md },
});
