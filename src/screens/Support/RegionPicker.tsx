/** Shows whose numbers are listed, and opens a sheet to change the region. */
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import { OTHER_REGION_CODE, SUPPORT_REGIONS } from '../../data/crisisLines';
import { useSetting } from '../../hooks/useSetting';
import { SPACING } from '../../theme/metrics';

const OPTIONS = [
  { code: null, name: 'Same as my phone' },
  ...SUPPORT_REGIONS,
  { code: OTHER_REGION_CODE, name: 'Somewhere else' },
];

interface RegionPickerProps {
  regionName: string;
}

export function RegionPicker({ regionName }: RegionPickerProps) {
  const [selectedCode, setSelectedCode] = useSetting('supportRegion');
  const [isOpen, setIsOpen] = useState(false);

  function selectRegion(code: string | null): void {
    setSelectedCode(code);
    setIsOpen(false);
  }

  return (
    <View style={styles.row}>
      <Icon name="location-outline" size={18} color="onSurfaceVariant" />
      <Text color="onSurfaceVariant" style={styles.name}>
        {regionName}
      </Text>
      <Button
        label="Change"
        aria-label="Change region"
        variant="text"
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} title="Where are you?" onClose={() => setIsOpen(false)}>
        <View role="radiogroup" aria-label="Region">
          <ListGroup>
            {OPTIONS.map(({ code, name }) => (
              <ListRow
                key={name}
                role="radio"
                aria-checked={code === selectedCode}
                title={name}
                trailing={
                  code === selectedCode ? (
                    <Icon name="checkmark-circle" color="primary" />
                  ) : (
                    <Icon name="ellipse-outline" color="outline" />
                  )
                }
                onPress={() => selectRegion(code)}
              />
            ))}
          </ListGroup>
        </View>
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  name: { flexShrink: 1, marginRight: SPACING.xs },
});
