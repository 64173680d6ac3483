/** The interval of animation frames under Jest's fake timers. */
export const FRAME_INTERVAL_MS = 16;

/** Draws one frame a second for the rest of the test, which makes minutes of playback quick. */
export function reduceFrameRate(): void {
  globalThis.requestAnimationFrame = (callback) =>
    Number(setTimeout(() => callback(performance.now()), 1000));
}
