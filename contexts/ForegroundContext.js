import { createContext, useContext, useEffect, useState } from 'react';
import { AppState } from 'react-native';

const ForegroundContext = createContext(0);

export function ForegroundProvider({ children }) {
  const [foregroundCount, setForegroundCount] = useState(0);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') setForegroundCount((count) => count + 1);
    });
    return () => subscription.remove();
  }, []);

  return <ForegroundContext value={foregroundCount}>{children}</ForegroundContext>;
}

/** Counts returns to the foreground. An effect that depends on it also runs on each return. */
export function useForegroundCount() {
  return useContext(ForegroundContext);
}
