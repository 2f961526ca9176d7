import type { AudioParam } from 'react-native-audio-api';

/**
 * Makes a new parameter cheap to leave at its first value. Phones start each
 * one with an event, and work that event out again at every sample.
 */
export function keepConstant(param: AudioParam): void {
  param.cancelScheduledValues(0);
}
