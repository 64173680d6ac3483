/** Hands files to other apps and reads the ones that the user picks. */

export type PickResult =
  | { status: 'cancelled' }
  | { status: 'tooLarge' }
  | { status: 'picked'; fileName: string; text: string };

export interface FileService {
  /** Opens the share sheet. Resolves when it closes, whether or not the user shared the file. */
  shareJsonFile(fileName: string, text: string): Promise<void>;
  /** Decodes the file as UTF-8, unless it has more than `maxByteCount` bytes. */
  pickTextFile(maxByteCount: number): Promise<PickResult>;
  /** Deletes the copies that `shareJsonFile` left behind, as when the app was killed. */
  deleteTemporaryFiles(): Promise<void>;
}
