import { createProgressTracker } from '../../storage/progressTracker';

describe('createProgressTracker', () => {
  it('does not report within a slice', async () => {
    const onProgress = jest.fn();

    await createProgressTracker(4, { onProgress })();

    expect(onProgress).not.toHaveBeenCalled();
  });

  it('reports the finished fraction and waits for a timer after a slice', async () => {
    const onProgress = jest.fn();
    const onResolved = jest.fn();
    const advance = createProgressTracker(4, { onProgress });
    await advance();
    jest.advanceTimersByTime(50);

    void advance(2).then(onResolved);
    await new Promise((resolve) => setImmediate(resolve));

    expect(onProgress).toHaveBeenCalledWith(0.75);
    expect(onResolved).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(0);
    expect(onResolved).toHaveBeenCalled();
  });
});
