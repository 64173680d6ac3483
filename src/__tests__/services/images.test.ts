import { shareAsync } from 'expo-sharing';
import type { View } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import { createImageService } from '../../services/images';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));

const VIEW = {} as View;

describe.each([
  ['iOS', '/private/var/mobile/Containers/Data/Application/A1/tmp/ReactNative/B2.png'],
  ['Android', 'file:///data/user/0/app.underfoot/cache/ReactNative-snapshot-image1.png'],
])('with the capture location of %s', (_, location) => {
  beforeEach(() => {
    jest.resetAllMocks();
    jest.mocked(captureRef).mockResolvedValue(location);
  });

  it('shares a PNG file of the view', async () => {
    await createImageService().shareView(VIEW);

    expect(captureRef).toHaveBeenCalledWith(VIEW, { format: 'png', result: 'tmpfile' });
    expect(shareAsync).toHaveBeenCalledWith(location, { mimeType: 'image/png' });
  });

  it('deletes the file only after the share sheet closes', async () => {
    jest
      .mocked(shareAsync)
      .mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 5000)));

    void createImageService().shareView(VIEW);
    await jest.advanceTimersByTimeAsync(4999);
    expect(releaseCapture).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);

    expect(releaseCapture).toHaveBeenCalledWith(location);
  });

  it('deletes the file and rejects when sharing fails', async () => {
    jest.mocked(shareAsync).mockRejectedValue(new Error('Failed to share the file'));

    await expect(createImageService().shareView(VIEW)).rejects.toThrow('Failed to share');

    expect(releaseCapture).toHaveBeenCalledWith(location);
  });

  it('rejects without opening the share sheet when the capture fails', async () => {
    jest.mocked(captureRef).mockRejectedValue(new Error('No view found with reactTag: 12'));

    await expect(createImageService().shareView(VIEW)).rejects.toThrow('No view found');

    expect(shareAsync).not.toHaveBeenCalled();
  });
});
