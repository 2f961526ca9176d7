import type { AudioNode } from 'react-native-audio-api';

import { mainsAmplitude, mainsHarmonics, rippleHz } from '@/core/signal/hum';
import type { Conditions } from '@/core/signal/loudness';

import type { Graph } from './graph';

/** Starts the receiver's mains hum, and returns its nodes to be held. */
export function startMainsHum(
  graph: Graph,
  conditions: Conditions,
  seed: number,
  output: AudioNode,
): AudioNode[] {
  const { kit, context } = graph;
  const sines = Float32Array.of(0, ...mainsHarmonics(seed, conditions));
  const cosines = new Float32Array(sines.length);
  const mains = new kit.OscillatorNode(context, { frequency: rippleHz(seed) });
  mains.setPeriodicWave(context.createPeriodicWave(cosines, sines));
  const strength = graph.gainNode(mainsAmplitude(conditions.hum), 1);
  mains.connect(strength).connect(output);
  mains.start();
  return [mains, strength];
}
