import type { FileService } from '../src/types/services/files';

interface FakeFile {
  fileName: string;
  text: string;
  /** Defaults to the length of `text`. */
  byteCount?: number;
}

export interface FakeFiles extends FileService {
  sharedFiles: FakeFile[];
  /** What the user picks next; null cancels the picker. */
  fileToPick: FakeFile | null;
  hasTemporaryFiles: boolean;
  rejectsOperations: boolean;
}

export function createFakeFiles(): FakeFiles {
  function assertAvailable(): void {
    if (fake.rejectsOperations) throw new Error('file operation was rejected');
  }

  const fake: FakeFiles = {
    sharedFiles: [],
    fileToPick: null,
    hasTemporaryFiles: false,
    rejectsOperations: false,
    async shareJsonFile(fileName, text) {
      assertAvailable();
      fake.sharedFiles.push({ fileName, text });
    },
    async pickTextFile(maxByteCount) {
      assertAvailable();
      if (!fake.fileToPick) return { status: 'cancelled' };
      const { fileName, text, byteCount = text.length } = fake.fileToPick;
      if (byteCount > maxByteCount) return { status: 'tooLarge' };
      return { status: 'picked', fileName, text };
    },
    async deleteTemporaryFiles() {
      assertAvailable();
      fake.hasTemporaryFiles = false;
    },
  };
  return fake;
}
