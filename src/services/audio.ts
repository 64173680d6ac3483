/** Writes tracks to the cache directory and plays them with expo-audio. */
import {
  type AudioPlayer,
  createAudioPlayer,
  setAudioModeAsync,
  setIsAudioActiveAsync,
} from 'expo-audio';
import { Directory, File, Paths } from 'expo-file-system';

import type { AudioService, PlayerEvent, TrackFile, TrackPlayer } from '../types/services/audio';

const TRACK_DIRECTORY_NAME = 'tracks';
const LOAD_TIMEOUT_MS = 5000;

/** Writes through a handle, since an appending `File.write` crashes on iOS when the disk is full. */
function createTrackFile(fileName: string): TrackFile {
  const file = new File(Paths.cache, TRACK_DIRECTORY_NAME, fileName);
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open();
  let isOpen = true;

  function closeHandle(): void {
    if (!isOpen) return;
    isOpen = false;
    handle.close();
  }

  return {
    append: (bytes) => handle.writeBytes(bytes),
    finish() {
      closeHandle();
      return file.uri;
    },
    delete() {
      closeHandle();
      if (file.exists) file.delete();
    },
  };
}

/** A queued status can describe the previous track, so `isLoaded` is read from the player. */
function waitUntilLoaded(player: AudioPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => settle(`no track loaded in ${LOAD_TIMEOUT_MS} ms`),
      LOAD_TIMEOUT_MS,
    );
    const subscription = player.addListener('playbackStatusUpdate', ({ error }) => {
      if (error || player.isLoaded) settle(error);
    });

    function settle(errorMessage: string | null): void {
      clearTimeout(timer);
      subscription.remove();
      if (errorMessage) reject(new Error(errorMessage));
      else resolve();
    }
  });
}

function wrapPlayer(player: AudioPlayer, listener: (event: PlayerEvent) => void): TrackPlayer {
  let isPlayingExpected = false;

  // Statuses are queued and also echo the app's own calls, so the player's live state decides.
  const subscription = player.addListener('playbackStatusUpdate', ({ error, didJustFinish }) => {
    if (error) return listener('failed');
    // Android reports `paused` while it buffers after a seek.
    if (!didJustFinish && player.isBuffering) return;
    const isPlaying = !didJustFinish && !player.paused;
    if (isPlaying === isPlayingExpected) return;
    isPlayingExpected = isPlaying;
    listener(isPlaying ? 'started' : 'stopped');
  });

  return {
    async load(uri) {
      player.replace({ uri });
      await waitUntilLoaded(player);
    },
    // iOS defaults to infinite tolerances.
    seek: (positionMs) => player.seekTo(positionMs / 1000, 0, 0),
    play() {
      player.play();
      isPlayingExpected = true;
    },
    pause() {
      player.pause();
      isPlayingExpected = false;
    },
    async release() {
      subscription.remove();
      // `remove` only unregisters the player; it neither stops nor frees it.
      player.pause();
      player.clearLockScreenControls();
      player.remove();
      player.release();
      await setIsAudioActiveAsync(false);
    },
  };
}

export function createAudioService(): AudioService {
  let fileCount = 0;

  return {
    createTrackFile() {
      fileCount += 1;
      return createTrackFile(`${fileCount}.wav`);
    },
    deleteTrackFiles() {
      const directory = new Directory(Paths.cache, TRACK_DIRECTORY_NAME);
      if (directory.exists) directory.delete();
    },
    async openPlayer({ title, mixesWithMusic }, listener) {
      // An omitted field reverts to its native default, so every call sets the whole mode.
      await setAudioModeAsync({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        interruptionMode: mixesWithMusic ? 'mixWithOthers' : 'doNotMix',
      });
      await setIsAudioActiveAsync(true);
      // Otherwise each pause deactivates the iOS audio session, which cuts off a spoken prompt.
      const player = createAudioPlayer(null, { keepAudioSessionActive: true });
      // The controls require `doNotMix`, and Android needs their service to play while locked.
      // A live stream has no scrubber, which would move the track away from the session's clock.
      if (!mixesWithMusic) {
        player.setActiveForLockScreen(true, { title, artist: 'Underfoot' }, { isLiveStream: true });
      }
      return wrapPlayer(player, listener);
    },
  };
}
