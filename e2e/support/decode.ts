import { demodulate, readMorse, spectrumOf } from '@/tests/sound/measure';

const APART_HZ = 70;

/** Finds the strongest tones in a pileup, and reads a call from each. */
export function decodePileup({ left, right, sampleRate }, count) {
  const mix = left.map((v, i) => v + right[i]);
  const { power, binHz } = spectrumOf(mix, sampleRate);
  return Array.from({ length: count }, () => {
    const hz = power.indexOf(power.reduce((a, b) => Math.max(a, b))) * binHz;
    power.fill(
      0,
      Math.round((hz - APART_HZ) / binHz),
      Math.round((hz + APART_HZ) / binHz),
    );
    return readMorse(
      demodulate(mix, sampleRate, hz - APART_HZ, hz + APART_HZ).crossings(),
    );
  });
}
