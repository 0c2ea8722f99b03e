import { useEffect, useState } from 'react';

/**
 * Follows `value` one frame later, so that the frame that answers an input is drawn first. Unlike
 * `useDeferredValue`, the render that follows is not restarted by each poll or usage batch.
 */
export function useValueAfterPaint<Value>(value: Value, initialValue = value): Value {
  const [delayedValue, setDelayedValue] = useState(initialValue);
  useEffect(() => {
    const frame = requestAnimationFrame(() => setDelayedValue(value));
    return () => cancelAnimationFrame(frame);
  }, [value]);
  return delayedValue;
}
