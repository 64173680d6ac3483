/** The backdrop and header that all four players share. */
import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOpenSession, useSessionActions } from './sessionHooks';
import { EvergreenBackdrop } from '../../components/domain/EvergreenBackdrop';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useLayout } from '../../hooks/useLayout';
import { SPACING } from '../../theme/metrics';

type PlayerFrameProps = Pick<
  ComponentProps<typeof Screen>,
  'children' | 'footer' | 'contentStyle' | 'scrollProps'
>;

function PlayerHeader() {
  const navigation = useNavigation();
  const { exercise, origin } = useOpenSession((session) => session.request);
  const { end, pause } = useSessionActions();
  const { hasLargeText } = useLayout();

  function openSupport(): void {
    pause();
    navigation.navigate('Support');
  }

  return (
    <View style={styles.header}>
      <Text
        role="heading"
        variant={hasLargeText ? 'smallStrong' : 'bodyStrong'}
        numberOfLines={2}
        style={styles.title}
      >
        {exercise.title}
      </Text>
      {origin === 'sos' && (
        <Button label="Help" aria-label="Get help now" variant="text" onPress={openSupport} />
      )}
      <Button testID="end-session" label="End" variant="secondary" isCompact onPress={end} />
    </View>
  );
}

export function PlayerFrame({ contentStyle, ...props }: PlayerFrameProps) {
  return (
    <Screen
      backdrop={<EvergreenBackdrop />}
      header={<PlayerHeader />}
      contentStyle={[styles.content, contentStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  content: { justifyContent: 'space-evenly', gap: SPACING.sm, paddingTop: 0, paddingBottom: 0 },
});
