import { useCallback, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useEntitlement } from '../../contexts/EntitlementContext';
import { useServices } from '../../contexts/ServicesContext';
import { useOpenPaywall } from '../../hooks/useOpenPaywall';

/** The free tier's banner. A banner that fails to load, or throws, leaves no gap. */
export default function AdSlot() {
  const { ads } = useServices();
  const { isPremium } = useEntitlement();
  const openPaywall = useOpenPaywall();
  const [hasFailed, setHasFailed] = useState(false);
  const collapseSlot = useCallback(() => setHasFailed(true), []);

  if (isPremium || hasFailed) return null;
  return (
    <ErrorBoundary fallback={null}>
      <ads.Banner onLoadError={collapseSlot} onUpgrade={() => openPaywall()} />
    </ErrorBoundary>
  );
}
