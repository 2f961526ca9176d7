/**
 * Web Audio takes any sequence of numbers, and Chromium reads a plain array ten
 * times as fast as a typed one, for which it runs an iterator.
 */
export function curveValues(values: Float32Array): Float32Array {
  const plain = new Array<number>(values.length);
  for (let i = 0; i < values.length; i++) plain[i] = values[i]!;
  return plain as unknown as Float32Array;
}
