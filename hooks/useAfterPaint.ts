import { useEffect, useState } from 'react';

import { afterPaint } from '@/services/device/afterPaint';

/**
 * Follows a value one painted frame behind. React's `useDeferredValue` would
 * not do, since it renders before the paint whenever the frame is not yet due.
 */
export function useAfterPaint<Value>(value: Value): Value {
  const [painted, setPainted] = useState(value);
  useEffect(() => afterPaint(() => setPainted(value)), [value]);
  return painted;
}
