/** The header of a stacked screen: back or close, a centred title and an optional action. */
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { MIN_TARGET_SIZE, SPACING } from '../../theme/metrics';

interface ScreenHeaderProps {
  title?: string;
  dismissal?: 'back' | 'close';
  /** Defaults to going back. */
  onDismiss?: () => void;
  action?: ReactNode;
}

export function ScreenHeader({ title, dismissal = 'back', onDismiss, action }: ScreenHeaderProps) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <IconButton
          icon={dismissal === 'back' ? 'chevron-back' : 'close'}
          label={dismissal === 'back' ? 'Back' : 'Close'}
          onPress={onDismiss ?? (() => navigation.goBack())}
        />
      </View>
      {title && (
        <Text
          role="heading"
          variant="bodyStrong"
          align="center"
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <View style={[styles.side, styles.action]}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  side: { flex: 1, minWidth: MIN_TARGET_SIZE },
  action: { alignItems: 'flex-end' },
  title: { flexShrink: 1 },
});
