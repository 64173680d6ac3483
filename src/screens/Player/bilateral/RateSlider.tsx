/** The tap rate. The timeline is rebuilt on release, not on each movement. */
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Slider } from '../../../components/ui/Slider';
import { Text } from '../../../components/ui/Text';
import { useFormatters } from '../../../hooks/useFormatters';
import { pluralize } from '../../../rules/formatting';
import { useOpenSession, useSessionActions } from '../sessionHooks';

export function RateSlider() {
  const { formatNumber } = useFormatters();
  const { setOptions } = useSessionActions();
  const [rate, setRate] = useState(useOpenSession(({ options }) => options.tapsPerSecond));
  const rateText = `${formatNumber(rate)} ${pluralize(rate, 'tap')} a second`;

  return (
    <View>
      <View aria-hidden style={styles.labels}>
        <Text variant="caption" color="onSurfaceVariant">
          Speed
        </Text>
        <Text variant="caption" color="onSurfaceVariant">
          {rateText}
        </Text>
      </View>
      <Slider
        label="Speed"
        value={rate}
        valueText={rateText}
        min={0.5}
        max={2}
        step={0.25}
        color="ventral"
        onChange={setRate}
        onCommit={(tapsPerSecond) => setOptions({ tapsPerSecond })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
