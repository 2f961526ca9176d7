import type { OscillatorNode } from 'react-native-audio-api';

interface Native {
  node: { start(when: number): void };
}

/**
 * Stops an oscillator from working until this time, when the audio thread starts
 * it again by itself. Oscillators are the largest cost on phones, and callers are
 * silent for much of a run. Web Audio allows only one `start`, but the library
 * checks that in JavaScript, and its native node takes any number.
 */
export function restUntil(oscillator: OscillatorNode, time: number): void {
  (oscillator as unknown as Native).node.start(Math.max(0, time));
}
