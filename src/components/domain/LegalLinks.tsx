/** Links to the server's privacy and terms pages. */
import { StyleSheet, View } from 'react-native';

import { useServices, useStores } from '../../hooks/appContext';
import { showError } from '../../stores/noticeStore';
import { MIN_TARGET_SIZE, SPACING } from '../../theme/metrics';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function LegalLinks() {
  const { legalUrls, links } = useServices();
  const { notices } = useStores();
  const pages = [
    { label: 'Privacy policy', url: legalUrls.privacy },
    { label: 'Terms of use', url: legalUrls.terms },
  ];

  function openPage(url: string): void {
    links.openUrl(url).catch(() => showError(notices, `That page didn’t open. It is at ${url}`));
  }

  return (
    <View style={styles.links}>
      {pages.map(({ label, url }) => (
        <Touchable key={label} role="link" onPress={() => openPage(url)} style={styles.link}>
          <Text variant="small" color="onSurfaceVariant" style={styles.label}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.md },
  label: { textDecorationLine: 'underline' },
});
