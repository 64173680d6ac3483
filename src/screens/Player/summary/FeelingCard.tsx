/** "How do you feel now?" The answer is saved as soon as it is picked. */
import { StyleSheet } from 'react-native';

import { StatePicker } from '../../../components/domain/StatePicker';
import { Callout } from '../../../components/ui/Callout';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { useSessionLauncher } from '../../../hooks/useSessionLauncher';
import { SPACING } from '../../../theme/metrics';
import { useOpenSession, useSessionActions } from '../sessionHooks';

const QUESTION = 'How do you feel now?';

export function FeelingCard() {
  const postState = useOpenSession((session) => session.postState);
  const wasGrounding = useOpenSession(({ request }) => request.exercise.category === 'senses');
  const { setPostState } = useSessionActions();
  const { switchToGrounding } = useSessionLauncher();

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="heading">
        {QUESTION}
      </Text>
      <StatePicker label={QUESTION} value={postState} onChange={setPostState} />
      {postState === 'sympathetic' && (
        <Callout
          icon="heart-outline"
          message="That’s okay. Some waves take longer to pass."
          action={wasGrounding ? undefined : { label: 'Try grounding', onPress: switchToGrounding }}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
});
