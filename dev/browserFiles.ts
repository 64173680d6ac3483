/** Downloads in place of the share sheet, and picks with the browser's file dialog. */
import type { FileService } from '../src/types/services/files';

function chooseFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

export function createBrowserFiles(): FileService {
  return {
    async shareJsonFile(fileName, text) {
      const link = document.createElement('a');
      link.download = fileName;
      link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
      link.click();
      URL.revokeObjectURL(link.href);
    },
    async pickTextFile(maxByteCount) {
      const file = await chooseFile();
      if (!file) return { status: 'cancelled' };
      if (file.size > maxByteCount) return { status: 'tooLarge' };
      return { status: 'picked', fileName: file.name, text: await file.text() };
    },
    // A download leaves no temporary file.
    deleteTemporaryFiles: async () => undefined,
  };
}
