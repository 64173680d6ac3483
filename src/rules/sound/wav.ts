/** The track's format: 16-bit PCM in a WAV container. */

/** A whole number of frames per millisecond, so that every segment boundary falls on a frame. */
export const SAMPLE_RATE_HZ = 12_000;
export const MAX_SAMPLE = 32_767;

const BYTES_PER_SAMPLE = 2;
const HEADER_BYTE_COUNT = 44;
const FORMAT_CHUNK_BYTE_COUNT = 16;
const PCM_FORMAT_CODE = 1;

export type ChannelCount = 1 | 2;

export function toFrameCount(durationMs: number): number {
  return Math.round((durationMs * SAMPLE_RATE_HZ) / 1000);
}

export function createWavHeader(frameCount: number, channelCount: ChannelCount): Uint8Array {
  const bytesPerFrame = channelCount * BYTES_PER_SAMPLE;
  const dataByteCount = frameCount * bytesPerFrame;
  const header = new Uint8Array(HEADER_BYTE_COUNT);
  const view = new DataView(header.buffer);

  function setText(offset: number, text: string): void {
    header.set(
      [...text].map((character) => character.charCodeAt(0)),
      offset,
    );
  }

  setText(0, 'RIFF');
  view.setUint32(4, HEADER_BYTE_COUNT - 8 + dataByteCount, true);
  setText(8, 'WAVEfmt ');
  view.setUint32(16, FORMAT_CHUNK_BYTE_COUNT, true);
  view.setUint16(20, PCM_FORMAT_CODE, true);
  view.setUint16(22, channelCount, true);
  view.setUint32(24, SAMPLE_RATE_HZ, true);
  view.setUint32(28, SAMPLE_RATE_HZ * bytesPerFrame, true);
  view.setUint16(32, bytesPerFrame, true);
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  setText(36, 'data');
  view.setUint32(40, dataByteCount, true);
  return header;
}
