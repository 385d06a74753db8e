// Loudness as ITU-R BS.1770 weights it, without the gate: the music has no silence to leave out.

interface Biquad {
  feedforward: [number, number, number];
  feedback: [number, number];
}

/** Lifts the treble by 4 dB, as a listener's head does. */
function headShelf(rateHz: number): Biquad {
  const warp = Math.tan((Math.PI * 1_682) / rateHz);
  const lift = 10 ** (4 / 20);
  const width = warp * Math.SQRT2;
  const scale = 1 + width + warp ** 2;
  return {
    feedforward: [
      (lift + Math.sqrt(lift) * width + warp ** 2) / scale,
      (2 * (warp ** 2 - lift)) / scale,
      (lift - Math.sqrt(lift) * width + warp ** 2) / scale,
    ],
    feedback: [(2 * (warp ** 2 - 1)) / scale, (1 - width + warp ** 2) / scale],
  };
}

function rumbleCut(rateHz: number): Biquad {
  const warp = Math.tan((Math.PI * 38) / rateHz);
  const width = warp * 2;
  const scale = 1 + width + warp ** 2;
  return {
    feedforward: [1, -2, 1],
    feedback: [(2 * (warp ** 2 - 1)) / scale, (1 - width + warp ** 2) / scale],
  };
}

function filter(samples: Float32Array, { feedforward, feedback }: Biquad): Float32Array {
  const filtered = new Float32Array(samples.length);
  let carry = 0;
  let laterCarry = 0;
  for (let at = 0; at < samples.length; at++) {
    const input = samples[at]!;
    const output = feedforward[0] * input + carry;
    carry = feedforward[1] * input - feedback[0] * output + laterCarry;
    laterCarry = feedforward[2] * input - feedback[1] * output;
    filtered[at] = output;
  }
  return filtered;
}

export function meanPower(samples: Float32Array): number {
  let energy = 0;
  for (let at = 0; at < samples.length; at++) energy += samples[at]! ** 2;
  return energy / samples.length;
}

export function loudnessLufs(channels: Float32Array[], rateHz: number): number {
  let power = 0;
  for (const channel of channels) {
    power += meanPower(filter(filter(channel, headShelf(rateHz)), rumbleCut(rateHz)));
  }
  return 10 * Math.log10(power) - 0.691;
}
