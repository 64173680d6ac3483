/** Keeps tracks in memory, and plays them silently against the wall clock. */
import type {
  AudioService,
  PlayerEvent,
  PlayerOptions,
  TrackFile,
  TrackPlayer,
} from '../src/types/services/audio';

const WAV_HEADER_BYTE_COUNT = 44;
const WAV_BYTE_RATE_OFFSET = 28;

export type AudioOperation = 'append' | 'openPlayer' | 'load' | 'seek' | 'play' | 'release';

export interface FakeAudio extends AudioService {
  /** The chunks of each track file, by URI. */
  files: Map<string, Uint8Array[]>;
  /** How often the audio session was activated. */
  activationCount: number;
  /** Null while no player is open. */
  playerOptions: PlayerOptions | null;
  loadedUri: string | null;
  isPlaying: boolean;
  playCount: number;
  loadDelayMs: number;
  failingOperation: AudioOperation | null;
  getPositionMs(): number;
  /** Acts as the system does: a call, a lock-screen control or a decoder error. */
  emitPlayerEvent(event: PlayerEvent): void;
}

function getDurationMs(chunks: Uint8Array[]): number {
  const [header] = chunks;
  if (!header) throw new Error('chunks must start with a WAV header');
  const byteCount = chunks.reduce((total, chunk) => total + chunk.length, -WAV_HEADER_BYTE_COUNT);
  return (byteCount * 1000) / new DataView(header.buffer).getUint32(WAV_BYTE_RATE_OFFSET, true);
}

export function createFakeAudio(): FakeAudio {
  let listener: ((event: PlayerEvent) => void) | null = null;
  let endTimer: ReturnType<typeof setTimeout> | undefined;
  let fileCount = 0;
  let durationMs = 0;
  let basePositionMs = 0;
  let playingSinceMs = 0;

  function throwIfFailing(operation: AudioOperation): void {
    if (fake.failingOperation === operation) throw new Error(`${operation} is set to fail`);
  }

  function setPlaying(isPlaying: boolean): void {
    basePositionMs = fake.getPositionMs();
    playingSinceMs = Date.now();
    fake.isPlaying = isPlaying;
    clearTimeout(endTimer);
    if (!isPlaying) return;
    endTimer = setTimeout(() => fake.emitPlayerEvent('stopped'), durationMs - basePositionMs);
  }

  function createTrackFile(): TrackFile {
    fileCount += 1;
    const uri = `memory://tracks/${fileCount}.wav`;
    const chunks: Uint8Array[] = [];
    fake.files.set(uri, chunks);
    return {
      append(bytes) {
        throwIfFailing('append');
        chunks.push(bytes);
      },
      finish: () => uri,
      delete: () => void fake.files.delete(uri),
    };
  }

  const player: TrackPlayer = {
    async load(uri) {
      if (fake.loadDelayMs > 0)
        await new Promise((resolve) => setTimeout(resolve, fake.loadDelayMs));
      throwIfFailing('load');
      durationMs = getDurationMs(fake.files.get(uri) ?? []);
      basePositionMs = 0;
      fake.loadedUri = uri;
    },
    async seek(positionMs) {
      throwIfFailing('seek');
      basePositionMs = positionMs;
    },
    play() {
      throwIfFailing('play');
      fake.playCount += 1;
      setPlaying(true);
    },
    pause: () => setPlaying(false),
    async release() {
      setPlaying(false);
      listener = null;
      fake.playerOptions = null;
      fake.loadedUri = null;
      throwIfFailing('release');
    },
  };

  const fake: FakeAudio = {
    files: new Map(),
    activationCount: 0,
    playerOptions: null,
    loadedUri: null,
    isPlaying: false,
    playCount: 0,
    loadDelayMs: 0,
    failingOperation: null,
    createTrackFile,
    deleteTrackFiles: () => fake.files.clear(),
    getPositionMs: () => basePositionMs + (fake.isPlaying ? Date.now() - playingSinceMs : 0),
    async openPlayer(options, playerListener) {
      throwIfFailing('openPlayer');
      fake.activationCount += 1;
      fake.playerOptions = options;
      listener = playerListener;
      return player;
    },
    emitPlayerEvent(event) {
      if (!listener) return;
      setPlaying(event === 'started');
      listener(event);
    },
  };
  return fake;
}
