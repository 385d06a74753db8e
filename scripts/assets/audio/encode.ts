// Turns samples between -1 and 1 into the bytes of a file.
import { createMp3Encoder } from 'wasm-media-encoders';

const WAV_HEADER_BYTES = 44;
const BYTES_PER_SAMPLE = 2;
// A constant rate, because the encoder writes no index from which a player could learn the length.
const MP3_KILOBITS_PER_SEC = 80;

/** 16-bit mono PCM. */
export function encodeWav(samples: Float32Array, rateHz: number): Buffer {
  const dataBytes = samples.length * BYTES_PER_SAMPLE;
  const file = Buffer.alloc(WAV_HEADER_BYTES + dataBytes);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16); // Size of the format chunk
  file.writeUInt16LE(1, 20); // PCM
  file.writeUInt16LE(1, 22); // Channels
  file.writeUInt32LE(rateHz, 24);
  file.writeUInt32LE(rateHz * BYTES_PER_SAMPLE, 28);
  file.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  file.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  file.write('data', 36);
  file.writeUInt32LE(dataBytes, 40);
  samples.forEach((sample, index) => {
    file.writeInt16LE(Math.round(sample * 32_767), WAV_HEADER_BYTES + index * BYTES_PER_SAMPLE);
  });
  return file;
}

export async function encodeMp3(left: Float32Array, right: Float32Array, rateHz: 24_000) {
  const encoder = await createMp3Encoder();
  encoder.configure({
    channels: 2,
    sampleRate: rateHz,
    outputSampleRate: rateHz,
    bitrate: MP3_KILOBITS_PER_SEC,
  });
  // The encoder reuses the memory that it returns, so each part is copied at once.
  const body = Buffer.from(encoder.encode([left, right]));
  const ending = Buffer.from(encoder.finalize());
  return Buffer.concat([body, ending]);
}
