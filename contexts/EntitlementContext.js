import { createContext, useContext, useEffect, useSyncExternalStore } from 'react';
import { useForegroundCount } from './ForegroundContext';
import { useServices } from './ServicesContext';

const EntitlementContext = createContext(null);

export function EntitlementProvider({ children }) {
  const { entitlementService } = useServices();
  const state = useSyncExternalStore(entitlementService.subscribe, entitlementService.getState);
  const foregroundCount = useForegroundCount();

  useEffect(() => {
    entitlementService.refresh();
  }, [entitlementService, foregroundCount]);

  return <EntitlementContext value={state}>{children}</EntitlementContext>;
}

/** Returns `{ isPremium, entitlement }`. Features are gated on `isPremium` only. */
export function useEntitlement() {
  return useContext(EntitlementContext);
}
