// Reads a file from assets/audio back into samples.
import { readFileSync } from 'node:fs';

const WAV_HEADER_BYTES = 44;
const WAV_RATE_OFFSET = 24;

export interface Sound {
  rateHz: number;
  channels: Float32Array[];
}

/** Reads only what `encodeWav` writes: 16-bit mono PCM. */
function decodeWav(file: Buffer): Sound {
  const samples = Float32Array.from(
    { length: (file.length - WAV_HEADER_BYTES) / 2 },
    (_, index) => file.readInt16LE(WAV_HEADER_BYTES + 2 * index) / 32_768,
  );
  return { rateHz: file.readUInt32LE(WAV_RATE_OFFSET), channels: [samples] };
}

async function decodeMp3(file: Buffer): Promise<Sound> {
  // The decoder is an ES module, which this CommonJS package can only load on demand.
  const { MPEGDecoder } = await import('mpg123-decoder');
  const decoder = new MPEGDecoder();
  await decoder.ready;
  const { channelData, sampleRate, errors } = decoder.decode(file);
  decoder.free();
  if (errors[0]) throw new Error(`The MP3 is damaged: ${errors[0].message}`);
  return { rateHz: sampleRate, channels: channelData };
}

export async function decode(path: string): Promise<Sound> {
  const file = readFileSync(path);
  return path.endsWith('.mp3') ? decodeMp3(file) : decodeWav(file);
}
