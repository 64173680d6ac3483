import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createFileService } from '../../services/files';

const EXPORT_URI = 'file:///cache/exports/export.json';
const PICKED_URIS = {
  ios: 'file:///tmp/app-Inbox/picked.json',
  android: 'content://com.android.providers.downloads.documents/document/7',
};

const mockDisk = { files: new Map<string, string>(), isFull: false, isUtf8: true };

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    constructor(...segments: string[]) {
      this.uri = segments.join('/');
    }
    listUris(): string[] {
      return [...mockDisk.files.keys()].filter((uri) => uri.startsWith(this.uri));
    }
    get exists(): boolean {
      return this.listUris().length > 0;
    }
    delete(): void {
      if (!this.exists) throw new Error('path does not exist');
      this.listUris().forEach((uri) => mockDisk.files.delete(uri));
    }
  }
  class File extends Entry {
    get size(): number | undefined {
      return mockDisk.files.get(this.uri)?.length;
    }
    create(): void {
      if (this.exists) throw new Error('it already exists');
      mockDisk.files.set(this.uri, '');
    }
    write(text: string): void {
      if (mockDisk.isFull) throw new Error('no space left on device');
      mockDisk.files.set(this.uri, text);
    }
    async text(): Promise<string | undefined> {
      if (!this.exists) throw new Error('there is no such file');
      if (!mockDisk.isUtf8) throw new Error('the text encoding cannot be determined');
      return mockDisk.files.get(this.uri);
    }
    async bytes(): Promise<Uint8Array> {
      if (!this.exists) throw new Error('there is no such file');
      return new Uint8Array();
    }
  }
  return { Directory: Entry, File, Paths: { cache: 'file:///cache' } };
});

function arrangePickedFile(platform: 'ios' | 'android', size: number | undefined): void {
  jest.replaceProperty(Platform, 'OS', platform);
  const uri = PICKED_URIS[platform];
  mockDisk.files.set(uri, '{"a":1}');
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [
      { uri, name: 'picked.json', size, mimeType: 'application/octet-stream', lastModified: 0 },
    ],
  });
}

beforeEach(() => {
  mockDisk.files.clear();
  mockDisk.isFull = false;
  mockDisk.isUtf8 = true;
  jest.mocked(shareAsync).mockReset();
});

describe('shareJsonFile', () => {
  it('shares a JSON file that holds the text, in place of a leftover one', async () => {
    mockDisk.files.set(EXPORT_URI, 'leftover');
    const onShare = jest.fn();
    jest.mocked(shareAsync).mockImplementation(async (uri, options) => {
      onShare(mockDisk.files.get(uri), options?.mimeType);
    });

    await createFileService().shareJsonFile('export.json', '{}');

    expect(onShare).toHaveBeenCalledWith('{}', 'application/json');
  });

  it('deletes the file on iOS when the share sheet closes', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    await createFileService().shareJsonFile('export.json', '{}');

    expect(mockDisk.files.size).toBe(0);
  });

  it('gives the receiving app on Android a minute to read the file', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    await createFileService().shareJsonFile('export.json', '{}');

    await jest.advanceTimersByTimeAsync(59_000);
    expect(mockDisk.files.has(EXPORT_URI)).toBe(true);
    await jest.advanceTimersByTimeAsync(1000);
    expect(mockDisk.files.size).toBe(0);
  });

  it('does not let the timer of one export delete the next', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const files = createFileService();
    await files.shareJsonFile('export.json', 'first');
    await jest.advanceTimersByTimeAsync(59_000);

    await files.shareJsonFile('export.json', 'second');
    await jest.advanceTimersByTimeAsync(2000);

    expect(mockDisk.files.get(EXPORT_URI)).toBe('second');
  });

  it('rejects and leaves no file when the disk is full', async () => {
    mockDisk.isFull = true;

    await expect(createFileService().shareJsonFile('export.json', '{}')).rejects.toThrow(
      'no space',
    );

    expect(mockDisk.files.size).toBe(0);
  });

  it('rejects and leaves no file when the share sheet cannot open', async () => {
    jest
      .mocked(shareAsync)
      .mockRejectedValue(new Error('Another share request is being processed'));

    await expect(createFileService().shareJsonFile('export.json', '{}')).rejects.toThrow('Another');

    expect(mockDisk.files.size).toBe(0);
  });
});

describe('pickTextFile', () => {
  it('reports a cancelled picker', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await createFileService().pickTextFile(100)).toEqual({ status: 'cancelled' });
  });

  it('reads a file of any MIME type without a copy in the cache', async () => {
    arrangePickedFile('android', 7);

    const result = await createFileService().pickTextFile(7);

    expect(result).toEqual({ status: 'picked', fileName: 'picked.json', text: '{"a":1}' });
    expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: false });
  });

  it.each([7, undefined])(
    'refuses a file over the limit when the provider reports size %s',
    async (size) => {
      arrangePickedFile('android', size);

      expect(await createFileService().pickTextFile(6)).toEqual({ status: 'tooLarge' });
    },
  );

  it.each([6, 7])(
    'deletes the copy that iOS makes, with a limit of %d bytes',
    async (maxByteCount) => {
      arrangePickedFile('ios', 7);

      await createFileService().pickTextFile(maxByteCount);

      expect(mockDisk.files.size).toBe(0);
    },
  );

  it('reports a file that iOS can read but not decode', async () => {
    arrangePickedFile('ios', 7);
    mockDisk.isUtf8 = false;

    expect(await createFileService().pickTextFile(100)).toEqual({ status: 'notUtf8' });
  });

  it('rejects when the file cannot be read', async () => {
    arrangePickedFile('android', 7);
    mockDisk.files.clear();

    await expect(createFileService().pickTextFile(100)).rejects.toThrow('no such file');
  });

  it('never deletes the original on Android', async () => {
    arrangePickedFile('android', 7);

    await createFileService().pickTextFile(100);

    expect(mockDisk.files.has(PICKED_URIS.android)).toBe(true);
  });
});
