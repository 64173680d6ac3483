import {
  type AudioStatus,
  createAudioPlayer,
  setAudioModeAsync,
  setIsAudioActiveAsync,
} from 'expo-audio';

import { createEmitter } from '../../../dev/emitter';
import { createAudioService } from '../../services/audio';
import type { PlayerEvent } from '../../types/services/audio';

const mockFiles = new Map<string, number[]>();
const mockCloseHandle = jest.fn();

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: jest.fn(),
}));

// As on both platforms, deleting a missing path throws.
jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    constructor(...parts: string[]) {
      this.uri = parts.join('/');
    }
    get exists() {
      return [...mockFiles.keys()].some((uri) => uri.startsWith(this.uri));
    }
    create() {
      mockFiles.set(this.uri, []);
    }
    open() {
      const writeBytes = (bytes: Uint8Array) => mockFiles.get(this.uri)?.push(...bytes);
      return { writeBytes, close: mockCloseHandle };
    }
    delete() {
      if (!this.exists) throw new Error('path does not exist');
      for (const uri of mockFiles.keys()) if (uri.startsWith(this.uri)) mockFiles.delete(uri);
    }
  }
  return { Directory: Entry, File: Entry, Paths: { cache: 'file:///cache' } };
});

function createNativePlayer() {
  const statuses = createEmitter<Partial<AudioStatus>>();
  const native = {
    paused: true,
    isLoaded: false,
    isBuffering: false,
    play: jest.fn((): void => void (native.paused = false)),
    pause: jest.fn((): void => void (native.paused = true)),
    replace: jest.fn(),
    seekTo: jest.fn(),
    setActiveForLockScreen: jest.fn(),
    clearLockScreenControls: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
    addListener: (_name: string, listener: (status: Partial<AudioStatus>) => void) => ({
      remove: statuses.subscribe(listener),
    }),
    /** `liveState` is the player's state when the queued `status` reaches JavaScript. */
    emitStatus(status: Partial<AudioStatus>, liveState = {}): void {
      Object.assign(native, liveState);
      statuses.emit({ error: null, didJustFinish: false, ...status });
    },
  };
  return native;
}

async function openPlayer({ mixesWithMusic } = { mixesWithMusic: false }) {
  const native = createNativePlayer();
  (createAudioPlayer as jest.Mock).mockReturnValue(native);
  const events: PlayerEvent[] = [];
  const player = await createAudioService().openPlayer({ title: 'Box', mixesWithMusic }, (event) =>
    events.push(event),
  );
  return { native, events, player };
}

beforeEach(() => {
  jest.clearAllMocks();
  mockFiles.clear();
});

describe('track files', () => {
  it('hold their chunks in order, in the cache directory', () => {
    const file = createAudioService().createTrackFile();

    file.append(Uint8Array.of(1, 2));
    file.append(Uint8Array.of(3));

    expect([...mockFiles]).toEqual([[file.finish(), [1, 2, 3]]]);
    expect(file.finish()).toMatch(/^file:\/\/\/cache\/.*\.wav$/);
  });

  it('are closed and deleted one at a time, also when unfinished', () => {
    const service = createAudioService();
    const keptUri = service.createTrackFile().finish();

    service.createTrackFile().delete();

    expect([...mockFiles.keys()]).toEqual([keptUri]);
    expect(mockCloseHandle).toHaveBeenCalledTimes(2);
  });

  it('of an earlier process are deleted without touching the audio session', () => {
    createAudioService().createTrackFile();

    createAudioService().deleteTrackFiles();

    expect(mockFiles.size).toBe(0);
    expect(setAudioModeAsync).not.toHaveBeenCalled();
    expect(setIsAudioActiveAsync).not.toHaveBeenCalled();
  });

  it('can be deleted after the system has emptied the cache', () => {
    const service = createAudioService();
    const file = service.createTrackFile();
    mockFiles.clear();

    expect(() => file.delete()).not.toThrow();
    expect(() => service.deleteTrackFiles()).not.toThrow();
  });
});

describe('opening a player', () => {
  it('sets up playback on the lock screen', async () => {
    const { native } = await openPlayer();

    expect(setAudioModeAsync).toHaveBeenCalledWith({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'doNotMix',
    });
    expect(native.setActiveForLockScreen).toHaveBeenCalledWith(
      true,
      expect.objectContaining({ title: 'Box' }),
      { isLiveStream: true },
    );
  });

  it('leaves the lock screen to the music that it mixes with', async () => {
    const { native } = await openPlayer({ mixesWithMusic: true });

    expect(setAudioModeAsync).toHaveBeenCalledWith(
      expect.objectContaining({ interruptionMode: 'mixWithOthers' }),
    );
    expect(native.setActiveForLockScreen).not.toHaveBeenCalled();
  });

  it('enables audio again, without which Android ignores play after a release', async () => {
    await (await openPlayer()).player.release();

    await openPlayer();

    expect(setIsAudioActiveAsync).toHaveBeenLastCalledWith(true);
  });

  it('rejects, with no player left, when iOS refuses the audio session during a call', async () => {
    jest
      .mocked(setIsAudioActiveAsync)
      .mockRejectedValueOnce(new Error('Session activation failed'));

    await expect(openPlayer()).rejects.toThrow('Session activation failed');
    expect(createAudioPlayer).not.toHaveBeenCalled();
  });
});

describe('loading', () => {
  it('waits for the new track, past a queued status of the previous one', async () => {
    const { native, player } = await openPlayer();
    const onLoaded = jest.fn();
    void player.load('file:///cache/tracks/2.wav').then(onLoaded);

    native.emitStatus({ isLoaded: true }, { isLoaded: false });
    await jest.advanceTimersByTimeAsync(100);
    expect(onLoaded).not.toHaveBeenCalled();

    native.emitStatus({ isLoaded: true }, { isLoaded: true });
    await jest.advanceTimersByTimeAsync(0);
    expect(onLoaded).toHaveBeenCalled();
  });

  it('rejects on a decoder error', async () => {
    const { native, player } = await openPlayer();
    const loading = player.load('file:///cache/tracks/1.wav');

    native.emitStatus({ error: 'Source error' });

    await expect(loading).rejects.toThrow('Source error');
  });

  it('rejects when no status arrives', async () => {
    const { player } = await openPlayer();
    const loading = player.load('file:///cache/tracks/1.wav');

    jest.advanceTimersByTime(5000);

    await expect(loading).rejects.toThrow('no track loaded in 5000 ms');
  });
});

describe('playback', () => {
  it('seeks in seconds, with zero tolerances', async () => {
    const { native, player } = await openPlayer();

    await player.seek(1250);

    expect(native.seekTo).toHaveBeenCalledWith(1.25, 0, 0);
  });

  it('ignores the late echo of its own pause', async () => {
    const { native, events, player } = await openPlayer();
    player.play();
    player.pause();
    player.play();

    for (const playing of [true, false, true]) native.emitStatus({ playing });

    expect(events).toEqual([]);
  });

  it('ignores Android’s buffering after a seek', async () => {
    const { native, events, player } = await openPlayer();
    player.play();

    native.emitStatus({ playing: false, isBuffering: true }, { paused: true, isBuffering: true });
    native.emitStatus({ playing: true }, { paused: false, isBuffering: false });

    expect(events).toEqual([]);
  });

  it('reports the start and the end of an interruption once each', async () => {
    const { native, events, player } = await openPlayer();
    player.play();

    for (const playing of [true, false, false, true, true]) {
      native.emitStatus({ playing }, { paused: !playing });
    }

    expect(events).toEqual(['stopped', 'started']);
  });

  it('reports the end of the track, when iOS has nothing left in its buffer', async () => {
    const { native, events, player } = await openPlayer();
    player.play();

    native.emitStatus({ playing: false, didJustFinish: true }, { isBuffering: true });

    expect(events).toEqual(['stopped']);
  });

  it('reports an error as a failure and not as a pause', async () => {
    const { native, events, player } = await openPlayer();
    player.play();

    native.emitStatus({ playing: false, error: 'Source error' }, { paused: true });

    expect(events).toEqual(['failed']);
  });
});

describe('releasing', () => {
  it('stops and frees the player, and deactivates the audio session', async () => {
    const { native, player } = await openPlayer();
    player.play();

    await player.release();

    expect(native.paused).toBe(true);
    expect(native.release).toHaveBeenCalled();
    expect(setIsAudioActiveAsync).toHaveBeenLastCalledWith(false);
  });

  it('reports no later status', async () => {
    const { native, events, player } = await openPlayer();
    player.play();

    await player.release();
    native.emitStatus({ playing: false });

    expect(events).toEqual([]);
  });
});
