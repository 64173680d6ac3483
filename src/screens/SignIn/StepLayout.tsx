/** The frame that both sign-in steps share. It keeps the field high, clear of the keyboard. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ContourRings } from '../../components/domain/ContourRings';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Text } from '../../components/ui/Text';
import { useLayout } from '../../hooks/useLayout';
import { SPACING } from '../../theme/metrics';

interface StepLayoutProps {
  title: string;
  message: string;
  footer: ReactNode;
  children: ReactNode;
}

export function StepLayout({ title, message, footer, children }: StepLayoutProps) {
  const { isShort, hasLargeText } = useLayout();
  const isCramped = isShort || hasLargeText;
  return (
    <Screen
      header={<ScreenHeader title={isCramped ? title : undefined} />}
      footer={footer}
      backdrop={
        !isCramped && <ContourRings size={260} ringCount={14} seed={2} style={styles.rings} />
      }
    >
      <View style={styles.introduction}>
        {!isCramped && (
          <Text role="heading" variant="title">
            {title}
          </Text>
        )}
        <Text variant={isCramped ? 'caption' : 'body'} color="onSurfaceVariant">
          {message}
        </Text>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  rings: { position: 'absolute', top: -140, right: -80, opacity: 0.6 },
  introduction: { gap: SPACING.xs },
});
