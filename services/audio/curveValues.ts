/** A curve's values in the form that this platform takes fastest. */
export const curveValues = (values: Float32Array): Float32Array => values;
