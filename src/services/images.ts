/** Shares a view as an image. */
import { captureRef } from 'react-native-view-shot';

import { shareTemporaryFile } from './shareSheet';
import type { ImageService } from '../types/services/images';

const FILE_NAME = 'underfoot-wrapped.png';

export function createImageService(): ImageService {
  return {
    async shareView(view) {
      // A `tmpfile` result would lie outside the directory that launch and data deletion clear.
      const base64 = await captureRef(view, { format: 'png', result: 'base64' });
      await shareTemporaryFile(FILE_NAME, (file) => file.write(base64, { encoding: 'base64' }), {
        mimeType: 'image/png',
        UTI: 'public.png',
      });
    },
  };
}
