import { shareAsync } from 'expo-sharing';
import { Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { createFileService } from '../../services/files';
import { createImageService } from '../../services/images';

const VIEW = {} as View;
const IMAGE_URI = 'file:///cache/exports/underfoot-wrapped.png';

const mockFiles = new Map<string, string>();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    exists = true;
    constructor(...segments: string[]) {
      this.uri = segments.join('/');
    }
    create(): void {
      mockFiles.set(this.uri, '');
    }
    write(content: string, options?: { encoding: string }): void {
      mockFiles.set(this.uri, options?.encoding === 'base64' ? atob(content) : content);
    }
    delete(): void {
      for (const uri of mockFiles.keys()) if (uri.startsWith(this.uri)) mockFiles.delete(uri);
    }
  }
  return { Directory: Entry, File: Entry, Paths: { cache: 'file:///cache' } };
});

function shareOn(platform: 'ios' | 'android'): Promise<void> {
  jest.replaceProperty(Platform, 'OS', platform);
  return createImageService().shareView(VIEW);
}

beforeEach(() => {
  mockFiles.clear();
  jest.mocked(shareAsync).mockReset();
  jest.mocked(captureRef).mockResolvedValue(btoa('pixels'));
});

it('shares a PNG file of the view', async () => {
  const onShare = jest.fn();
  jest
    .mocked(shareAsync)
    .mockImplementation(async (uri, options) => onShare(mockFiles.get(uri), options?.mimeType));

  await shareOn('ios');

  expect(captureRef).toHaveBeenCalledWith(VIEW, { format: 'png', result: 'base64' });
  expect(onShare).toHaveBeenCalledWith('pixels', 'image/png');
});

it('deletes the file when the share sheet closes on iOS', async () => {
  jest
    .mocked(shareAsync)
    .mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 5000)));

  void shareOn('ios');
  await jest.advanceTimersByTimeAsync(4999);
  expect(mockFiles.has(IMAGE_URI)).toBe(true);
  await jest.advanceTimersByTimeAsync(1);

  expect(mockFiles.has(IMAGE_URI)).toBe(false);
});

it('keeps the file for a minute after the share sheet closes on Android', async () => {
  await shareOn('android');
  await jest.advanceTimersByTimeAsync(59_999);
  expect(mockFiles.has(IMAGE_URI)).toBe(true);
  await jest.advanceTimersByTimeAsync(1);

  expect(mockFiles.has(IMAGE_URI)).toBe(false);
});

it('does not delete a second image on the timer of the first', async () => {
  await shareOn('android');
  await jest.advanceTimersByTimeAsync(59_000);

  await shareOn('android');
  await jest.advanceTimersByTimeAsync(2000);

  expect(mockFiles.has(IMAGE_URI)).toBe(true);
});

it('stores the file where the file service deletes temporary files', async () => {
  await shareOn('android');

  await createFileService().deleteTemporaryFiles();

  expect(mockFiles.size).toBe(0);
});

it('deletes the file and rejects when sharing fails', async () => {
  jest.mocked(shareAsync).mockRejectedValue(new Error('Failed to share the file'));

  await expect(shareOn('android')).rejects.toThrow('Failed to share');

  expect(mockFiles.size).toBe(0);
});

it('rejects without opening the share sheet when the capture fails', async () => {
  jest.mocked(captureRef).mockRejectedValue(new Error('No view found with reactTag: 12'));

  await expect(shareOn('ios')).rejects.toThrow('No view found');

  expect(shareAsync).not.toHaveBeenCalled();
});
