/** Shares and picks files without leaving a copy of either on the phone. */
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileService, PickResult } from '../types/services/files';

const SHARE_DIRECTORY_NAME = 'exports';
/** Android resolves `shareAsync` before the receiving app has always opened the file. */
const ANDROID_DELETION_DELAY_MS = 60_000;

async function readText(file: File, fileName: string): Promise<PickResult> {
  try {
    return { status: 'picked', fileName, text: await file.text() };
  } catch {
    // iOS also rejects a file that it cannot decode. Only an unreadable one fails `bytes` too.
    await file.bytes();
    return { status: 'notUtf8' };
  }
}

export function createFileService(): FileService {
  let deletionTimer: ReturnType<typeof setTimeout> | undefined;

  async function deleteTemporaryFiles(): Promise<void> {
    clearTimeout(deletionTimer);
    const directory = new Directory(Paths.cache, SHARE_DIRECTORY_NAME);
    if (directory.exists) directory.delete();
  }

  /** A failure is left to the next export or launch, which delete the directory again. */
  function tryDeleteTemporaryFiles(): Promise<void> {
    return deleteTemporaryFiles().catch(() => undefined);
  }

  return {
    deleteTemporaryFiles,
    async shareJsonFile(fileName, text) {
      await deleteTemporaryFiles();
      const file = new File(Paths.cache, SHARE_DIRECTORY_NAME, fileName);
      try {
        file.create({ intermediates: true });
        // One write, since an appending write crashes on iOS when the disk is full.
        file.write(text);
        await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
      } catch (error) {
        await tryDeleteTemporaryFiles();
        throw error;
      }
      if (Platform.OS === 'ios') return tryDeleteTemporaryFiles();
      deletionTimer = setTimeout(tryDeleteTemporaryFiles, ANDROID_DELETION_DELAY_MS);
    },
    async pickTextFile(maxByteCount) {
      // Providers mislabel JSON, so no type is filtered out.
      const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
      const asset = assets?.[0];
      if (!asset) return { status: 'cancelled' };

      const file = new File(asset.uri);
      try {
        if ((asset.size ?? file.size) > maxByteCount) return { status: 'tooLarge' };
        return await readText(file, asset.name);
      } finally {
        // iOS hands over a temporary copy; on Android the URI is the user's own file.
        if (Platform.OS === 'ios') file.delete();
      }
    },
  };
}
