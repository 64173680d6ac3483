/** Offers a temporary file in the system's share sheet, and deletes it afterwards. */
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync, type SharingOptions } from 'expo-sharing';
import { Platform } from 'react-native';

const SHARE_DIRECTORY_NAME = 'exports';
/** Android can resolve `shareAsync` before the receiving app has opened the file. */
const ANDROID_DELETION_DELAY_MS = 60_000;

let deletionTimer: ReturnType<typeof setTimeout> | undefined;

export async function deleteTemporaryFiles(): Promise<void> {
  clearTimeout(deletionTimer);
  const directory = new Directory(Paths.cache, SHARE_DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}

/** A failure is left to the next share or launch, which delete the directory again. */
function tryDeleteTemporaryFiles(): Promise<void> {
  return deleteTemporaryFiles().catch(() => undefined);
}

/** Resolves when the share sheet closes, whether or not the user shared the file. */
export async function shareTemporaryFile(
  fileName: string,
  writeContent: (file: File) => void,
  options: SharingOptions,
): Promise<void> {
  await deleteTemporaryFiles();
  const file = new File(Paths.cache, SHARE_DIRECTORY_NAME, fileName);
  try {
    file.create({ intermediates: true });
    writeContent(file);
    await shareAsync(file.uri, options);
  } catch (error) {
    await tryDeleteTemporaryFiles();
    throw error;
  }
  if (Platform.OS === 'ios') return tryDeleteTemporaryFiles();
  deletionTimer = setTimeout(tryDeleteTemporaryFiles, ANDROID_DELETION_DELAY_MS);
}
