import type { View } from 'react-native';

export interface ImageService {
  /**
   * Offers a PNG of `view` in the system's share sheet, then deletes the file. Resolves the same
   * way when the user cancels. `view` needs `collapsable={false}` and an opaque background.
   */
  shareView(view: View): Promise<void>;
}
