import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useEntitlement } from '../contexts/EntitlementContext';
import { normalizeTypedUsername } from '../utils/usernames';

const SEARCH_DEBOUNCE_MS = 100;

/** Holds a list's search and sort. Both are Premium, so they are inert when Premium lapses. */
export function useListControls(defaultSortOrder) {
  const { isPremium } = useEntitlement();
  const [sortOrder, setSortOrder] = useState(defaultSortOrder);
  const [isSearching, setIsSearching] = useState(false);
  const [searchText, setSearchText] = useState('');
  const [search, setSearch] = useState('');

  useEffect(() => {
    const normalizedText = normalizeTypedUsername(searchText);
    if (normalizedText === search) return undefined;
    const timer = setTimeout(() => setSearch(normalizedText), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [searchText, search]);

  function endSearch() {
    Keyboard.dismiss();
    setIsSearching(false);
    setSearchText('');
    setSearch('');
  }

  return {
    isAvailable: isPremium,
    sortOrder: isPremium ? sortOrder : defaultSortOrder,
    search: isPremium ? search : '',
    isSearching: isPremium && isSearching,
    searchText,
    setSearchText,
    setSortOrder,
    beginSearch: () => setIsSearching(true),
    endSearch,
  };
}
