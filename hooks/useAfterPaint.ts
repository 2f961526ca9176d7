import { useEffect, useState } from 'react';

import { afterPaint } from '@/services/device/afterPaint';

/**
 * Follows a value one painted frame behind. React's `useDeferredValue` would
 * not do, since it renders before the paint whenever the frame is not yet due.
 * The first frame has `initial`.
 */
export function useAfterPaint<Value>(value: Value, initial = value): Value {
  const [painted, setPainted] = useState(initial);
  useEffect(() => afterPaint(() => setPainted(value)), [value]);
  return painted;
}
