import type { AudioNode } from 'react-native-audio-api';

import { MAINS_HARMONICS, mainsAmplitude, rippleHz } from '@/core/signal/hum';

import type { Graph } from './graph';

/** Starts the receiver's mains hum, and returns its nodes to be held. */
export function startMainsHum(
  graph: Graph,
  level: number,
  seed: number,
  output: AudioNode,
): AudioNode[] {
  const { kit, context } = graph;
  const sines = Float32Array.of(0, ...MAINS_HARMONICS);
  const cosines = new Float32Array(sines.length);
  const mains = new kit.OscillatorNode(context, { frequency: rippleHz(seed) });
  mains.setPeriodicWave(context.createPeriodicWave(cosines, sines));
  const strength = graph.gainNode(mainsAmplitude(level), 1);
  mains.connect(strength).connect(output);
  mains.start();
  return [mains, strength];
}
