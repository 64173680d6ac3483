/** A browser has no share sheet for files, so the image is downloaded. */
import { captureRef } from 'react-native-view-shot';

import type { ImageService } from '../src/types/services/images';

export function createBrowserImages(): ImageService {
  return {
    async shareView(view) {
      const link = document.createElement('a');
      link.href = await captureRef(view, { format: 'png', result: 'data-uri' });
      link.download = 'underfoot-wrapped.png';
      link.click();
    },
  };
}
