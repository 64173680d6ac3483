/** The frame that both sign-in steps share. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ContourRings } from '../../components/domain/ContourRings';
import { Icon, type IconName } from '../../components/ui/Icon';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Text } from '../../components/ui/Text';
import { useLayout } from '../../hooks/useLayout';
import { SPACING } from '../../theme/metrics';

interface StepLayoutProps {
  icon: IconName;
  title: string;
  message: string;
  footer: ReactNode;
  children: ReactNode;
}

export function StepLayout({ icon, title, message, footer, children }: StepLayoutProps) {
  const { isShort, hasLargeText } = useLayout();
  // The field must stay visible above the keyboard and the footer.
  const isCramped = isShort || hasLargeText;
  return (
    <Screen header={<ScreenHeader />} footer={footer}>
      <View style={styles.introduction}>
        {!isCramped && (
          <ContourRings size={132} ringCount={10} innerRadius={36} seed={2}>
            <Icon name={icon} color="primary" />
          </ContourRings>
        )}
        <Text role="heading" variant={isCramped ? 'heading' : 'title'} align="center">
          {title}
        </Text>
        <Text variant={isCramped ? 'caption' : 'body'} color="onSurfaceVariant" align="center">
          {message}
        </Text>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: SPACING.xs },
});
