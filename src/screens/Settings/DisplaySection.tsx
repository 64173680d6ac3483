/** Light or dark, and whether progress is scored. */
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useSetting } from '../../hooks/useSetting';
import { SPACING } from '../../theme/metrics';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function DisplaySection() {
  const [appearance, setAppearance] = useSetting('appearance');
  const [hidesScores, setHidesScores] = useSetting('hidesScores');
  return (
    <ListGroup title="Display">
      <View style={styles.appearance}>
        <ListRow icon="contrast-outline" title="Appearance" />
        <SegmentedControl
          label="Appearance"
          options={APPEARANCE_OPTIONS}
          value={appearance}
          onChange={setAppearance}
        />
      </View>
      <SwitchRow
        icon="eye-off-outline"
        title="Hide score and streaks"
        subtitle="Your practice is still recorded"
        value={hidesScores}
        onChange={setHidesScores}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  appearance: { paddingBottom: SPACING.lg },
});
