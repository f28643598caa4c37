import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

const DURATION_MS = 700;

/** Returns `count`, after rising to it from 0 each time `shouldAnimate` becomes true. */
export function useCountUp(count, shouldAnimate) {
  const isMotionReduced = useReducedMotion();
  const isAnimated = shouldAnimate && !isMotionReduced;
  const [progress, setProgress] = useState(0);

  useEffect(() => {
    if (!isAnimated) return undefined;
    const startTime = Date.now();
    let frame = requestAnimationFrame(function advance() {
      const elapsedRatio = Math.min(1, (Date.now() - startTime) / DURATION_MS);
      setProgress(1 - (1 - elapsedRatio) ** 3);
      if (elapsedRatio < 1) frame = requestAnimationFrame(advance);
    });
    return () => cancelAnimationFrame(frame);
  }, [isAnimated]);

  return isAnimated ? Math.round(count * progress) : count;
}
