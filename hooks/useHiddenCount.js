import { useStoredData } from '../contexts/StoredDataContext';

export function useHiddenCount(ownerUsername) {
  const { hiddenCounts } = useStoredData();
  return hiddenCounts.find((owner) => owner.ownerUsername === ownerUsername)?.hiddenCount ?? 0;
}
