/** Hands files to other apps and reads the ones that the user picks. */

export type PickResult =
  | { status: 'cancelled' | 'tooLarge' | 'notUtf8' }
  | { status: 'picked'; fileName: string; text: string };

export interface FileService {
  /** Opens the share sheet. Resolves when it closes, whether or not the user shared the file. */
  shareJsonFile(fileName: string, text: string): Promise<void>;
  /**
   * Decodes the file, unless it has more than `maxByteCount` bytes. Bytes that are not UTF-8 give
   * `notUtf8` on iOS, and U+FFFD in the text on Android.
   */
  pickTextFile(maxByteCount: number): Promise<PickResult>;
  /** Deletes the files that sharing left behind, as when the app was killed. */
  deleteTemporaryFiles(): Promise<void>;
}
