/** The header of a tab: its title, SOS and the settings gear. */
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { SosPill } from './SosPill';
import { SPACING } from '../../theme/metrics';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

interface TabHeaderProps {
  title: string;
  eyebrow?: string;
  /** False where the screen has its own SOS button. */
  hasSos?: boolean;
}

export function TabHeader({ title, eyebrow, hasSos = true }: TabHeaderProps) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        {eyebrow && (
          <Text variant="caption" color="onSurfaceVariant">
            {eyebrow}
          </Text>
        )}
        <Text role="heading" variant="title">
          {title}
        </Text>
      </View>
      {hasSos && <SosPill />}
      <IconButton
        icon="settings-outline"
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  titles: { flex: 1 },
});
