import { useQuery } from '@tanstack/react-query';
import { useServices } from '../contexts/ServicesContext';
import { getOldestAccount, isFollowedByOwner } from '../database/accounts';
import { getComparisonCounts, getRenames } from '../database/comparison';
import { getFollowerCountsByMonth } from '../database/followerMonths';

// The read-only queries behind summaries. Each returns a TanStack Query result.

export function useOldestAccount(source) {
  const { database } = useServices();
  return useQuery({
    queryKey: ['oldestAccount', source],
    queryFn: () => getOldestAccount(database, source),
  });
}

export function useIsFollowedByOwner(importKey, username) {
  const { database } = useServices();
  return useQuery({
    queryKey: ['isFollowedByOwner', importKey, username],
    queryFn: () => isFollowedByOwner(database, importKey, username),
  });
}

export function useComparisonCounts(earlierImport, laterImport) {
  const { database } = useServices();
  return useQuery({
    queryKey: ['comparisonCounts', earlierImport.key, laterImport.key],
    queryFn: () => getComparisonCounts(database, earlierImport, laterImport),
  });
}

export function useRenames(earlierImport, laterImport) {
  const { database } = useServices();
  return useQuery({
    queryKey: ['renames', earlierImport.key, laterImport.key],
    queryFn: () => getRenames(database, earlierImport, laterImport),
  });
}

export function useFollowerMonths(importKey) {
  const { database } = useServices();
  return useQuery({
    queryKey: ['followerMonths', importKey],
    queryFn: () => getFollowerCountsByMonth(database, importKey),
  });
}
