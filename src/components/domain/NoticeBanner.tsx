/** Shows the notice store's queue at the top of the screen. */
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppStore, useServices } from '../../hooks/appContext';
import { useLayout } from '../../hooks/useLayout';
import type { Notice } from '../../stores/noticeStore';
import { MAX_CONTENT_WIDTH, MIN_TARGET_SIZE, SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';
import { Card } from '../ui/Card';
import { FadeIn } from '../ui/FadeIn';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

const VISIBLE_DURATION_MS = 6000;
/** Clears the header, which holds SOS and End. */
const TOP_OFFSET = MIN_TARGET_SIZE + SPACING.xl;
const LARGE_TEXT_TOP_OFFSET = TOP_OFFSET + SPACING.xxl;

const KIND_ICONS: Record<Notice['kind'], IconName> = {
  info: 'information-circle-outline',
  error: 'alert-circle-outline',
  achievement: 'leaf-outline',
};

export function NoticeBanner() {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const topOffset = useLayout().hasLargeText ? LARGE_TEXT_TOP_OFFSET : TOP_OFFSET;
  const { accessibility } = useServices();
  const isSessionOpen = useAppStore('session', ({ status }) => status !== 'closed');
  const dismissNotice = useAppStore('notices', (state) => state.dismissNotice);
  const notice = useAppStore('notices', ({ queue }) =>
    queue.find(({ kind }) => kind !== 'achievement' || !isSessionOpen),
  );

  useEffect(() => {
    if (!notice) return;
    accessibility.announce(notice.message);
    const timer = setTimeout(() => dismissNotice(notice), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [accessibility, dismissNotice, notice]);

  if (!notice) return null;
  return (
    <View style={[styles.layer, { top: insets.top + topOffset }]}>
      <FadeIn key={notice.message} style={styles.column}>
        <Card
          accessibilityHint="Dismisses this message"
          onPress={() => dismissNotice(notice)}
          style={[styles.banner, { borderColor: palette.divider }]}
        >
          <Icon
            name={KIND_ICONS[notice.kind]}
            color={notice.kind === 'error' ? 'error' : 'primary'}
          />
          <Text variant="caption" style={styles.message}>
            {notice.message}
          </Text>
        </Card>
      </FadeIn>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderWidth: 1,
    boxShadow: '0 8px 28px #00000038',
  },
  message: { flex: 1 },
});
