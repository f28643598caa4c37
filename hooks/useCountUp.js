import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

const DURATION_MS = 700;

/** Returns `count`, rising to it from 0 for a moment after `startTime` (epoch ms, or null). */
export function useCountUp(count, startTime) {
  const isMotionReduced = useReducedMotion();
  const [now, setNow] = useState(Date.now);
  const isRising = startTime !== null && !isMotionReduced && now < startTime + DURATION_MS;

  useEffect(() => {
    if (!isRising) return undefined;
    let frame = requestAnimationFrame(function advanceClock() {
      setNow(Date.now());
      frame = requestAnimationFrame(advanceClock);
    });
    return () => cancelAnimationFrame(frame);
  }, [isRising]);

  if (!isRising) return count;
  const elapsedRatio = Math.max(0, now - startTime) / DURATION_MS;
  return Math.round(count * (1 - (1 - elapsedRatio) ** 3));
}
