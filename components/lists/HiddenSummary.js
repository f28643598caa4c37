import { FREE_HIDDEN_LIMIT } from '../../constants/premium';
import { useEntitlement } from '../../contexts/EntitlementContext';
import { useHiddenCount } from '../../hooks/useHiddenCount';
import { selectPlural } from '../../utils/format';
import SummaryCard from './SummaryCard';

export default function HiddenSummary({ ownerUsername }) {
  const { isPremium } = useEntitlement();
  const hiddenCount = useHiddenCount(ownerUsername);
  if (hiddenCount === 0) return null;
  return (
    <SummaryCard
      count={hiddenCount}
      headline={selectPlural(hiddenCount, 'account is hidden', 'accounts are hidden')}
      details={[
        `Left out of “Not following back” in every import of ${ownerUsername}.`,
        !isPremium && `You can hide up to ${FREE_HIDDEN_LIMIT} for free, and always unhide.`,
      ]}
    />
  );
}
