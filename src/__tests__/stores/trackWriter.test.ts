import { createFakeServices } from '../../../dev/fakeServices';
import { createDeviceStore } from '../../stores/deviceStore';
import { writeTrack } from '../../stores/sound/trackWriter';

const CHUNK_COUNT = 10;

/** Each chunk takes 10 ms to write. */
function startSlowWrite(signal: AbortSignal) {
  const append = jest.fn(() => jest.advanceTimersByTime(10));
  const file = { append, finish: () => 'track.wav', delete: jest.fn() };
  const chunks = Array.from({ length: CHUNK_COUNT }, () => new Uint8Array(1));
  return { append, uri: writeTrack(file, chunks, createDeviceStore(createFakeServices()), signal) };
}

it('yields once a time slice is used up', () => {
  const { append } = startSlowWrite(new AbortController().signal);

  expect(append).toHaveBeenCalledTimes(2);
});

it('writes every chunk across slices', async () => {
  const { append, uri } = startSlowWrite(new AbortController().signal);

  await jest.runAllTimersAsync();

  expect(await uri).toBe('track.wav');
  expect(append).toHaveBeenCalledTimes(CHUNK_COUNT);
});

it('writes nothing more once it is aborted', async () => {
  const abortController = new AbortController();
  const { append, uri } = startSlowWrite(abortController.signal);

  abortController.abort();
  await jest.runAllTimersAsync();

  expect(await uri).toBeNull();
  expect(append).toHaveBeenCalledTimes(2);
});
