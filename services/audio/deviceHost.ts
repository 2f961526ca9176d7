import { Mutex } from 'async-mutex';
import { Platform } from 'react-native';
import {
  AudioBufferSourceNode,
  AudioContext,
  GainNode,
  OscillatorNode,
  StereoPannerNode,
} from 'react-native-audio-api';

import { PHONE_SAMPLE_RATE } from '@/constants/audio';
import { claimAudioSession } from '@/services/device/audioSession';
import { onLeaveApp } from '@/services/device/foreground';

import type { AudioHost } from './host';
import { startNoWorkletRuntimes } from './noWorkletRuntime';
import { restUntil } from './restUntil';

startNoWorkletRuntimes();

const speaker = new Mutex();
let stopLatest: (() => void) | undefined;

/** The phone or browser. Only one thing plays on it at a time. */
export const deviceHost: AudioHost = {
  kit: {
    AudioBufferSourceNode,
    AudioContext,
    GainNode,
    OscillatorNode,
    StereoPannerNode,
    ...(Platform.OS !== 'web' && { restUntil }),
  },
  sampleRate: Platform.OS === 'web' ? undefined : PHONE_SAMPLE_RATE,

  async claim(onLoss) {
    stopLatest?.();
    stopLatest = () => onLoss('stopped');
    const undo = [onLeaveApp(() => onLoss('background'))];
    const release = (): void => undo.forEach((step) => step());
    try {
      undo.push(await speaker.acquire());
      undo.unshift(await claimAudioSession(() => onLoss('interrupted')));
      return release;
    } catch (error) {
      release();
      throw error;
    }
  },

  wallMs: () => performance.now(),
  sleep: (ms) => new Promise((resolve) => setTimeout(resolve, ms)),
};
