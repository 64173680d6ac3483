import { Linking } from 'react-native';

import type { LinkService } from '../types/services/system';

let isInitialUrlTaken = false;

export const links: LinkService = {
  openUrl: (url) => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings(),
  async takeInitialUrl() {
    if (isInitialUrlTaken) return null;
    isInitialUrlTaken = true;
    return Linking.getInitialURL();
  },
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
