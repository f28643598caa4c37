import { hashKey, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { countAccounts, getAccountPage } from '../database/accounts';

const PAGE_SIZE = 100;

async function loadPage(database, source, { search, sortOrder, rowLimit, cursor }) {
  const limit = rowLimit ?? PAGE_SIZE;
  const page = await getAccountPage(database, source, { search, sortOrder, cursor, limit });
  if (cursor) return page;
  const isWholeSet = page.accounts.length < limit;
  const totalCount = isWholeSet
    ? page.accounts.length
    : await countAccounts(database, source, search);
  return { ...page, totalCount, search };
}

/**
 * Pages through `source`. With a `rowLimit` the query reads only that many rows, so a
 * locked row cannot be rendered; null reads on demand, without a limit.
 */
export function useAccountList(source, { search, sortOrder, rowLimit }) {
  const { database } = useServices();
  const isUnlimited = rowLimit === null;

  const query = useInfiniteQuery({
    queryKey: ['accounts', source, { search, sortOrder, rowLimit }],
    queryFn: ({ pageParam }) =>
      loadPage(database, source, { search, sortOrder, rowLimit, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (lastPage) => (isUnlimited ? lastPage.nextCursor : null),
    // Rows stay on screen during a new search or sort, but never across sources or into a limit.
    placeholderData: (previousData, previousQuery) => {
      const isSameSource = hashKey([previousQuery?.queryKey[1]]) === hashKey([source]);
      return isUnlimited && isSameSource ? previousData : undefined;
    },
  });

  const pages = query.data?.pages;
  const accounts = useMemo(() => pages?.flatMap((page) => page.accounts) ?? [], [pages]);
  const totalCount = pages?.[0].totalCount ?? 0;

  return {
    status: query.status,
    accounts,
    totalCount,
    lockedCount: isUnlimited ? 0 : totalCount - accounts.length,
    /** The search that `accounts` answers, which lags behind typing. */
    appliedSearch: pages?.[0].search ?? '',
    loadNextPage: () => {
      if (query.hasNextPage) query.fetchNextPage({ cancelRefetch: false });
    },
    reload: () => query.refetch(),
  };
}
