import { useMemo, useState } from 'react';
import { useStoredData } from '../contexts/StoredDataContext';
import { getComparisonSource } from '../database/comparison';
import { createChangeDescriber } from '../utils/accountDescriptions';
import { getOwnerImports, getPreviousImport } from '../utils/imports';
import { useComparisonCounts, useRenames } from './useImportQueries';

const NO_RENAMES = { followers: [], following: [], all: [] };

/**
 * Compares two imports of one owner, who must have at least two. It starts on `initialImport` and
 * the import before it, or on the latest two when `initialImport` is the oldest.
 */
export function useComparison(initialImport) {
  const { imports } = useStoredData();
  const ownerImports = getOwnerImports(imports, initialImport.ownerUsername);
  const [importIds, selectPair] = useState(() => {
    const previousImport = getPreviousImport(imports, initialImport);
    const pair = previousImport ? [initialImport, previousImport] : ownerImports.slice(0, 2);
    return pair.map(({ id }) => id);
  });
  const [chosenSetName, selectSet] = useState(null);

  // Filtering the ordered list is what swaps a reversed choice.
  const [laterImport, earlierImport] = ownerImports.filter(({ id }) => importIds.includes(id));
  const countsQuery = useComparisonCounts(earlierImport, laterImport);
  const renames = useRenames(earlierImport, laterImport).data ?? NO_RENAMES;

  const counts = countsQuery.data;
  const firstNonEmptySetName = Object.keys(counts ?? {}).find((name) => counts[name] > 0);
  const setName = chosenSetName ?? firstNonEmptySetName ?? 'newFollowers';
  const describeAccount = useMemo(
    () => createChangeDescriber(setName, renames),
    [setName, renames],
  );

  return {
    ownerImports,
    earlierImport,
    laterImport,
    selectPair,
    counts,
    hasFailed: countsQuery.isError,
    reload: () => countsQuery.refetch(),
    hasNoChanges: counts !== undefined && firstNonEmptySetName === undefined,
    renameCount: renames.all.length,
    setName,
    selectSet,
    source: getComparisonSource(setName, earlierImport, laterImport),
    describeAccount,
  };
}
