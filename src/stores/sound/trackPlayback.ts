/** Brings the player and its track file to the latest target. */
import { writeTrack, yieldToEventLoop } from './trackWriter';
import { hasSamePlayerOptions, type PlaybackTarget } from '../../rules/sound/playbackTarget';
import { renderTrack } from '../../rules/sound/track';
import type { PlayerEvent, TrackFile, TrackPlayer } from '../../types/services/audio';
import type { Timeline } from '../../types/timeline';
import type { StoreDependencies } from '../coreStores';

export interface TrackPlayback {
  /** Null releases the player and deletes its track. A failure arrives as a `failed` event. */
  applyTarget(target: PlaybackTarget | null): void;
}

interface LoadedTrack {
  timeline: Timeline;
  /** The time on the timeline at which the file begins. */
  originMs: number;
  file: TrackFile;
}

/** A failed cleanup is not the user's concern, and the next launch deletes what is left. */
export async function tryCleanup(cleanUp: () => void | Promise<void>): Promise<void> {
  try {
    await cleanUp();
  } catch {
    return;
  }
}

export function createTrackPlayback(
  { services: { audio }, device }: Pick<StoreDependencies, 'services' | 'device'>,
  listener: (event: PlayerEvent) => void,
): TrackPlayback {
  let output: { player: TrackPlayer; openedFor: PlaybackTarget } | null = null;
  let track: LoadedTrack | null = null;
  /** Targets apply in order and each aborts the one before, so a stale track never plays. */
  let queue = Promise.resolve();
  let abortController = new AbortController();

  async function setTrack(nextTrack: LoadedTrack | null): Promise<void> {
    await tryCleanup(() => track?.file.delete());
    track = nextTrack;
  }

  async function releaseOutput(): Promise<void> {
    await tryCleanup(() => output?.player.release());
    output = null;
    await setTrack(null);
  }

  async function loadTrack(
    player: TrackPlayer,
    { timeline, originMs }: Omit<LoadedTrack, 'file'>,
    signal: AbortSignal,
  ): Promise<void> {
    const file = audio.createTrackFile();
    try {
      const uri = await writeTrack(file, renderTrack(timeline, originMs), device, signal);
      if (uri === null) return;
      await player.load(uri);
      await setTrack({ timeline, originMs, file });
    } finally {
      if (track?.file !== file) await tryCleanup(file.delete);
    }
  }

  async function startPlayback(
    target: PlaybackTarget,
    zeroAtMs: number,
    signal: AbortSignal,
  ): Promise<void> {
    const { title, mixesWithMusic, timeline } = target;
    if (track?.timeline !== timeline) {
      // The breath or step that has just begun is shown and felt first.
      await yieldToEventLoop(device);
      if (signal.aborted) return;
      // Opened before rendering, since neither system grants audio once the screen is locked.
      output ??= {
        player: await audio.openPlayer({ title, mixesWithMusic }, listener),
        openedFor: target,
      };
      await loadTrack(output.player, { timeline, originMs: Date.now() - zeroAtMs }, signal);
    }
    if (signal.aborted || !output || !track) return;
    await output.player.seek(Math.max(0, Date.now() - zeroAtMs - track.originMs));
    if (!signal.aborted) output.player.play();
  }

  async function reachTarget(target: PlaybackTarget | null, signal: AbortSignal): Promise<void> {
    if (signal.aborted) return;
    if (!target) return releaseOutput();
    if (output && !hasSamePlayerOptions(output.openedFor, target)) await releaseOutput();
    // Also before a seek: Android gives up audio focus on a seek, and only `play` regains it.
    output?.player.pause();
    if (target.zeroAtMs !== null) await startPlayback(target, target.zeroAtMs, signal);
  }

  return {
    applyTarget(target) {
      abortController.abort();
      abortController = new AbortController();
      const { signal } = abortController;
      queue = queue
        .then(() => reachTarget(target, signal))
        .catch(() => {
          if (!signal.aborted) listener('failed');
        });
    },
  };
}
