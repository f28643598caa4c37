import { useLayoutEffect } from 'react';
import EmptyState from '../components/EmptyState';
import PremiumIllustration from '../components/illustrations/PremiumIllustration';
import ResultsView from '../components/results/ResultsView';
import { ScrollScreen } from '../components/Screen';
import { useEntitlement } from '../contexts/EntitlementContext';
import { useOpenPaywall } from '../hooks/useOpenPaywall';

/** Results of a chosen import. `route.params.requiresPremium` is set when History opened it. */
export default function ImportResultsScreen({ importRecord, navigation, route }) {
  const { isPremium } = useEntitlement();
  const openPaywall = useOpenPaywall();

  useLayoutEffect(() => {
    navigation.setOptions({ title: importRecord.ownerUsername });
  }, [navigation, importRecord.ownerUsername]);

  if (route.params.requiresPremium && !isPremium) {
    return (
      <ScrollScreen isCentered>
        <EmptyState
          illustration={PremiumIllustration}
          title="This import is locked"
          message="Opening imports from History is part of Premium."
          action={{ label: 'Upgrade to Premium', variant: 'premium', onPress: openPaywall }}
        />
      </ScrollScreen>
    );
  }
  return <ResultsView importRecord={importRecord} />;
}
