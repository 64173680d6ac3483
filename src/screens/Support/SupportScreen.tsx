/** Crisis lines and the disclaimer. It needs no network and no accepted disclaimer. */
import { StyleSheet, View } from 'react-native';

import { Contacts } from './Contacts';
import { RegionPicker } from './RegionPicker';
import { CornerRings } from '../../components/domain/CornerRings';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Text } from '../../components/ui/Text';
import { DISCLAIMER } from '../../data/disclaimer';
import { useAppStore } from '../../hooks/appContext';
import { useLayout } from '../../hooks/useLayout';
import { useSetting } from '../../hooks/useSetting';
import { findSupportRegion } from '../../rules/crisisLines';
import { SPACING } from '../../theme/metrics';

export function SupportScreen() {
  const { isShort } = useLayout();
  const [selectedRegionCode] = useSetting('supportRegion');
  const phoneRegionCode = useAppStore('device', ({ locale }) => locale.regionCode);
  const region = findSupportRegion(selectedRegionCode ?? phoneRegionCode);

  return (
    <Screen
      header={<ScreenHeader title="Support" />}
      backdrop={<CornerRings />}
      contentStyle={styles.content}
    >
      <View>
        <Text role="heading" variant={isShort ? 'heading' : 'title'}>
          You don’t have to do this alone.
        </Text>
        <RegionPicker regionName={region?.name ?? 'Worldwide'} />
      </View>
      {/* The key clears the failure messages of the previous region. */}
      <Contacts key={region?.code} region={region} />
      <Text variant="caption" color="onSurfaceVariant" style={styles.disclaimer}>
        {DISCLAIMER}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
  disclaimer: { padding: SPACING.xs },
});
