/** Invites the day's first check-in. Picking a state opens the check-in with it selected. */
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { StatePicker } from '../../components/domain/StatePicker';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { SPACING } from '../../theme/metrics';

const QUESTION = 'How are you right now?';

export function CheckInPrompt() {
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <View>
        <Text role="heading" variant="heading">
          {QUESTION}
        </Text>
        <Text variant="caption" color="onSurfaceVariant">
          No check-in yet today.
        </Text>
      </View>
      <StatePicker
        label={QUESTION}
        value={null}
        onChange={(state) => navigation.navigate('CheckIn', { state })}
      />
      <Button label="Check in" onPress={() => navigation.navigate('CheckIn')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
});
