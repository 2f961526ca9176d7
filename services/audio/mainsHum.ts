import type { AudioNode } from 'react-native-audio-api';

import { mainsLoop } from '@/core/signal/hum';
import type { Conditions } from '@/core/signal/loudness';

import type { Graph } from './graph';

/**
 * Starts the receiver's mains hum, and returns its node to be held. It is a
 * loop, because on phones an oscillator and a gain cost as much as a caller.
 */
export function startMainsHum(
  graph: Graph,
  conditions: Conditions,
  seed: number,
  output: AudioNode,
): AudioNode {
  const { sampleRate } = graph.context;
  const loop = mainsLoop(sampleRate, seed, conditions);
  const buffer = graph.context.createBuffer(1, loop.length, sampleRate);
  buffer.copyToChannel(loop, 0);
  const source = graph.loopNode(buffer);
  source.connect(output);
  source.start();
  return source;
}
