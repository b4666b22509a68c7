import { useEffect, useRef, useState } from 'react';

export const MOVEMENT_DURATION_MS = 900;

/** Follows the numeric fields of `target` linearly over `durationMs`; 0 follows them at once. */
export function useTween<Values extends Record<string, number>>(
  target: Values,
  durationMs: number,
): Values {
  const [values, setValues] = useState(target);
  const latestValues = useRef(target);
  const serializedTarget = JSON.stringify(target);

  useEffect(() => {
    const start = latestValues.current;
    if (JSON.stringify(start) === serializedTarget) {
      return;
    }
    const end: Values = JSON.parse(serializedTarget);
    const startTime = Date.now();
    let frameId = requestAnimationFrame(function renderFrame() {
      const progress = durationMs === 0 ? 1 : Math.min((Date.now() - startTime) / durationMs, 1);
      const entries = Object.entries(end).map(([key, endValue]) => [
        key,
        endValue + ((start[key] ?? endValue) - endValue) * (1 - progress),
      ]);
      latestValues.current = Object.fromEntries(entries);
      setValues(latestValues.current);
      if (progress < 1) {
        frameId = requestAnimationFrame(renderFrame);
      }
    });
    return () => cancelAnimationFrame(frameId);
  }, [serializedTarget, durationMs]);

  return durationMs === 0 ? target : values;
}
