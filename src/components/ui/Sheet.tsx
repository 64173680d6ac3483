/** A modal bottom sheet. It hides while its screen is covered, so it never blocks SOS. */
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';

interface SheetProps {
  isVisible: boolean;
  title: string;
  onClose(): void;
  children: ReactNode;
}

export function Sheet({ isVisible, title, onClose, children }: SheetProps) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <Modal
      aria-label={title}
      visible={isVisible && isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <View style={[styles.scrim, { backgroundColor: palette.scrim }]}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={[styles.dismissArea, { minHeight: insets.top + SPACING.xxl }]}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { backgroundColor: palette.background }]}
        >
          <View style={styles.header}>
            <Text role="heading" variant="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          <ScrollView
            tabIndex={0}
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.xl }]}
          >
            {children}
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  dismissArea: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    borderTopLeftRadius: RADIUS.hero,
    borderTopRightRadius: RADIUS.hero,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xxl,
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.sm,
  },
  title: { flex: 1 },
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.xxl, paddingTop: SPACING.xs },
});
