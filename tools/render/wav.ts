import type { Recording } from './soundCard';

const IEEE_FLOAT = 3;
const CHANNELS = 2;
const FRAME_BYTES = 4 * CHANNELS;

function chunk(id: string, ...parts: Buffer[]): Buffer {
  const body = Buffer.concat(parts);
  const size = Buffer.alloc(4);
  size.writeUInt32LE(body.length);
  return Buffer.concat([Buffer.from(id), size, body]);
}

/** A stereo 32-bit float WAV. Written here because `wavefile` is far slower. */
export function wavBytes({ sampleRate, left, right }: Recording): Buffer {
  const format = Buffer.alloc(18);
  format.writeUInt16LE(IEEE_FLOAT, 0);
  format.writeUInt16LE(CHANNELS, 2);
  format.writeUInt32LE(sampleRate, 4);
  format.writeUInt32LE(sampleRate * FRAME_BYTES, 8);
  format.writeUInt16LE(FRAME_BYTES, 12);
  format.writeUInt16LE(32, 14);

  const data = Buffer.alloc(left.length * FRAME_BYTES);
  left.forEach((sample, i) => {
    data.writeFloatLE(sample, i * FRAME_BYTES);
    data.writeFloatLE(right[i]!, i * FRAME_BYTES + 4);
  });
  return chunk(
    'RIFF',
    Buffer.from('WAVE'),
    chunk('fmt ', format),
    chunk('data', data),
  );
}
