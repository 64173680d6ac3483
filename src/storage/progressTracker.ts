/** Splits long work into slices, so that the screen can draw and the user can stop it. */

const SLICE_DURATION_MS = 25;

export interface ProgressOptions {
  signal?: AbortSignal;
  /** Receives the finished fraction, from 0 to 1, after each slice. */
  onProgress?(progress: number): void;
}

/** Records `stepCount` finished steps. Rejects once the signal is aborted. */
export type AdvanceProgress = (stepCount?: number) => Promise<void>;

export function createProgressTracker(
  totalStepCount: number,
  { signal, onProgress }: ProgressOptions,
): AdvanceProgress {
  let finishedStepCount = 0;
  let sliceStartMs = Date.now();

  return async (stepCount = 1) => {
    finishedStepCount += stepCount;
    if (Date.now() - sliceStartMs >= SLICE_DURATION_MS) {
      onProgress?.(finishedStepCount / totalStepCount);
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartMs = Date.now();
    }
    if (signal?.aborted) throw new Error('operation was aborted');
  };
}
