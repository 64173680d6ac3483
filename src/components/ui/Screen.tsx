/** The frame of a screen: safe areas, gutters, a fixed header and footer, and keyboard avoidance. */
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, type Ref, useContext } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  type ScrollViewProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '../../hooks/useLayout';
import { MAX_CONTENT_WIDTH, SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';

interface ScreenProps {
  children: ReactNode;
  header?: ReactNode;
  /** Stays above the keyboard and the home bar. */
  footer?: ReactNode;
  /** Drawn behind everything, from edge to edge. */
  backdrop?: ReactNode;
  /** False for content with its own list or pager, which then also applies the gutter. */
  isScrollable?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  scrollProps?: ScrollViewProps & { ref?: Ref<ScrollView> };
}

export function Screen({
  children,
  header,
  footer,
  backdrop,
  isScrollable = true,
  contentStyle,
  scrollProps,
}: ScreenProps) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { gutter } = useLayout();
  const isFocused = useIsFocused();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const columnStyle = [styles.column, { paddingHorizontal: gutter }];

  return (
    <View
      style={[
        styles.screen,
        {
          backgroundColor: palette.background,
          paddingBottom: hasTabBar ? 0 : insets.bottom,
        },
      ]}
    >
      {isFocused && <StatusBar style={palette.isDark ? 'light' : 'dark'} />}
      {backdrop && (
        <View aria-hidden style={styles.backdrop}>
          {backdrop}
        </View>
      )}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={{ height: insets.top + SPACING.md }} />
        {header && <View style={[columnStyle, styles.header]}>{header}</View>}
        {isScrollable ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[columnStyle, styles.content, contentStyle]}
            {...scrollProps}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.column, styles.fill, contentStyle]}>{children}</View>
        )}
        {footer && <View style={[columnStyle, styles.footer]}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  backdrop: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  header: { paddingBottom: SPACING.md },
  content: { flexGrow: 1, gap: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.xxl },
  footer: { gap: SPACING.xs, paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
});
