/** Shares and picks files without leaving a copy of either on the phone. */
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { deleteTemporaryFiles, shareTemporaryFile } from './shareSheet';
import type { FileService, PickResult } from '../types/services/files';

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
  return {
    deleteTemporaryFiles,
    shareJsonFile: (fileName, text) =>
      // One write, since an appending write crashes on iOS when the disk is full.
      shareTemporaryFile(fileName, (file) => file.write(text), {
        mimeType: 'application/json',
        UTI: 'public.json',
      }),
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
