/** Writes a rendered track to a file without blocking the interface. */
import type { TrackFile } from '../../types/services/audio';
import type { DeviceStore } from '../deviceStore';

/** How long rendering runs before it lets touches, haptics and React run. */
const TIME_SLICE_MS = 16;

/** Android stops timers in the background, so a change of app status also ends the wait. */
export async function yieldToEventLoop(device: DeviceStore): Promise<void> {
  if (device.getState().appStatus === 'background') return;
  await new Promise<void>((resolve) => {
    const timer = setTimeout(stopWaiting, 0);
    const unsubscribe = device.subscribe(stopWaiting);

    function stopWaiting(): void {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    }
  });
}

/** Returns the file's URI, or null once `signal` is aborted. */
export async function writeTrack(
  file: TrackFile,
  chunks: Iterable<Uint8Array | null>,
  device: DeviceStore,
  signal: AbortSignal,
): Promise<string | null> {
  let sliceStartMs = performance.now();
  for (const chunk of chunks) {
    if (signal.aborted) return null;
    if (chunk) file.append(chunk);
    if (performance.now() - sliceStartMs < TIME_SLICE_MS) continue;
    await yieldToEventLoop(device);
    sliceStartMs = performance.now();
  }
  return file.finish();
}
