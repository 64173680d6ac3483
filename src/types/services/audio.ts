/** Temporary WAV files, and the one player that plays them, also while the screen is locked. */

export interface TrackFile {
  append(bytes: Uint8Array): void;
  /** Ends writing, and returns the URI that a player loads. */
  finish(): string;
  /** Valid before and after `finish`. */
  delete(): void;
}

/**
 * A change that the app did not request. `stopped` is an interruption, a lock-screen pause or the
 * end of the track; `started` is a lock-screen play or the end of an interruption.
 */
export type PlayerEvent = 'started' | 'stopped' | 'failed';

export interface PlayerOptions {
  /** Shown on the lock screen. */
  title: string;
  mixesWithMusic: boolean;
}

/** `load` and `seek` require a paused player, and each must settle before the next call. */
export interface TrackPlayer {
  load(uri: string): Promise<void>;
  seek(positionMs: number): Promise<void>;
  play(): void;
  pause(): void;
  /** Stops playback and deactivates the audio session, so that other audio can continue. */
  release(): Promise<void>;
}

export interface AudioService {
  createTrackFile(): TrackFile;
  /** Includes the files of an earlier process. */
  deleteTrackFiles(): void;
  /** Activates the audio session, which no other member of this service touches. */
  openPlayer(options: PlayerOptions, listener: (event: PlayerEvent) => void): Promise<TrackPlayer>;
}
