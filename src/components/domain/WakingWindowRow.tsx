/** Shows the waking window, and opens its editor. */
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TimePill } from './TimePill';
import { WakingWindowEditor } from './WakingWindowEditor';
import { useAppStore } from '../../hooks/appContext';
import { useFormatters } from '../../hooks/useFormatters';
import { useSetting } from '../../hooks/useSetting';
import { SPACING } from '../../theme/metrics';
import type { WakingWindow } from '../../types/anchors';
import { Icon, type IconName } from '../ui/Icon';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface WakingWindowRowProps {
  icon?: IconName;
}

export function WakingWindowRow({ icon }: WakingWindowRowProps) {
  const [wakeStart] = useSetting('wakeStart');
  const [wakeEnd] = useSetting('wakeEnd');
  const updateSettings = useAppStore('settings', (state) => state.updateSettings);
  const { formatClockTime } = useFormatters();
  const [isEditing, setIsEditing] = useState(false);

  function saveWindow(window: WakingWindow): void {
    void updateSettings(window);
    setIsEditing(false);
  }

  return (
    <>
      <Touchable
        aria-label={`I’m awake ${formatClockTime(wakeStart)} to ${formatClockTime(wakeEnd)}`}
        accessibilityHint="Changes your waking hours"
        onPress={() => setIsEditing(true)}
        style={styles.row}
      >
        <View style={styles.label}>
          {icon && <Icon name={icon} color="primary" />}
          <Text>I’m awake</Text>
        </View>
        <View style={styles.times}>
          <TimePill text={formatClockTime(wakeStart)} />
          <Text variant="caption" color="onSurfaceVariant">
            to
          </Text>
          <TimePill text={formatClockTime(wakeEnd)} />
        </View>
      </Touchable>
      <Sheet isVisible={isEditing} title="Waking hours" onClose={() => setIsEditing(false)}>
        <WakingWindowEditor initialWindow={{ wakeStart, wakeEnd }} onSave={saveWindow} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  label: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  times: {
    flexShrink: 1,
    marginStart: 'auto',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.xs,
  },
});
