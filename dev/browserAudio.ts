/** Keeps tracks in blobs and plays them with an audio element. */
import type {
  AudioService,
  PlayerEvent,
  TrackFile,
  TrackPlayer,
} from '../src/types/services/audio';

function createTrackFile(): TrackFile {
  const chunks: BlobPart[] = [];
  let uri = '';
  return {
    append: (bytes) => void chunks.push(bytes.slice()),
    finish() {
      uri = URL.createObjectURL(new Blob(chunks.splice(0), { type: 'audio/wav' }));
      return uri;
    },
    delete: () => URL.revokeObjectURL(uri),
  };
}

function createPlayer(listener: (event: PlayerEvent) => void): TrackPlayer {
  const element = new Audio();
  let isPlayingExpected = false;

  function reportChange(): void {
    if (element.paused !== isPlayingExpected) return;
    isPlayingExpected = !element.paused;
    listener(element.paused ? 'stopped' : 'started');
  }

  function waitForEvent(type: 'canplay' | 'seeked'): Promise<void> {
    return new Promise((resolve, reject) => {
      element.addEventListener(type, () => resolve(), { once: true });
      element.onerror = () => reject(new Error(`audio element failed before ${type}`));
    });
  }

  function pause(): void {
    isPlayingExpected = false;
    element.pause();
  }

  element.onplay = reportChange;
  element.onpause = reportChange;

  return {
    load(uri) {
      element.src = uri;
      return waitForEvent('canplay');
    },
    seek(positionMs) {
      element.currentTime = positionMs / 1000;
      return waitForEvent('seeked');
    },
    play() {
      isPlayingExpected = true;
      element.play().catch((error: DOMException) => {
        // A pause before playback begins aborts the request.
        if (error.name !== 'AbortError') listener('failed');
      });
    },
    pause,
    async release() {
      pause();
      element.removeAttribute('src');
      element.load();
    },
  };
}

export function createBrowserAudio(): AudioService {
  return {
    createTrackFile,
    // Blobs do not outlive the page.
    deleteTrackFiles: () => undefined,
    openPlayer: async (_options, listener) => createPlayer(listener),
  };
}
