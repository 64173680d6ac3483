/** Shares a view as an image. */
import { shareAsync } from 'expo-sharing';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import type { ImageService } from '../types/services/images';

export function createImageService(): ImageService {
  return {
    async shareView(view) {
      // A bare path on iOS and a file URI on Android. Both calls below need it unchanged.
      const location = await captureRef(view, { format: 'png', result: 'tmpfile' });
      try {
        await shareAsync(location, { mimeType: 'image/png' });
      } finally {
        releaseCapture(location);
      }
    },
  };
}
