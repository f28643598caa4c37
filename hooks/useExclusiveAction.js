import { useRef, useState } from 'react';

/**
 * Returns `[activeName, runExclusively]`. `runExclusively(name, action)` ignores a call while an
 * earlier action is running; the ref blocks a second tap that arrives before the next render.
 */
export function useExclusiveAction() {
  const isRunning = useRef(false);
  const [activeName, setActiveName] = useState(null);

  async function runExclusively(name, action) {
    if (isRunning.current) return;
    isRunning.current = true;
    setActiveName(name);
    try {
      await action();
    } finally {
      isRunning.current = false;
      setActiveName(null);
    }
  }

  return [activeName, runExclusively];
}
