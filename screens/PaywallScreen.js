import { useCallback } from 'react';
import PremiumOffer from '../components/paywall/PremiumOffer';
import PremiumUnlocked from '../components/paywall/PremiumUnlocked';
import { useEntitlement } from '../contexts/EntitlementContext';

const DEFAULT_SUBTITLE = 'Every name, on every list.';

export default function PaywallScreen({ navigation, route }) {
  const { isPremium } = useEntitlement();

  // "Continue" and the automatic close can both fire; only the first finds the screen focused.
  const closeScreen = useCallback(() => {
    if (navigation.isFocused()) navigation.goBack();
  }, [navigation]);

  if (isPremium) return <PremiumUnlocked onClose={closeScreen} />;
  return (
    <PremiumOffer subtitle={route.params.subtitle ?? DEFAULT_SUBTITLE} onClose={closeScreen} />
  );
}
