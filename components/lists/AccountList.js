import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP, SCREEN_MARGIN } from '../../constants/layout';
import { FREE_ROW_LIMIT } from '../../constants/premium';
import { useAccountList } from '../../hooks/useAccountList';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useHiding } from '../../hooks/useHiding';
import { useListControls } from '../../hooks/useListControls';
import AccountRow from './AccountRow';
import ListControls from './ListControls';
import ListFooter from './ListFooter';
import ListTitle from './ListTitle';

// Anchoring to the first visible row would follow that row to its new index after a sort.
const NO_SCROLL_ANCHORING = { disabled: true };

const getAccountKey = (account) => account.username;

/**
 * The one list of usernames: paged, searchable and sortable for Premium, limited for free.
 *
 * @param {object} props
 * @param {import('../../database/accounts').AccountSource} props.source
 * @param {(account: object) => string} props.describeAccount The text under a username.
 * @param {object} props.emptyState Props of EmptyState, for an empty set.
 * @param {import('react').ReactNode} [props.summary] Scrolls above the list.
 * @param {number | null} [props.freeRowLimit] Null shows every row on the free tier too.
 * @param {'hide' | 'unhide'} [props.rowAction]
 * @param {(account: object) => boolean} [props.isMutual] Adds the "Mutual" badge to a row.
 */
export default function AccountList({
  source,
  describeAccount,
  emptyState,
  summary,
  title,
  subtitle,
  defaultSortOrder = 'newest',
  isSortable = true,
  freeRowLimit = FREE_ROW_LIMIT,
  rowAction,
  isMutual,
}) {
  const listRef = useRef(null);
  const isFocused = useIsFocused();
  const controls = useListControls(defaultSortOrder);
  const list = useAccountList(source, {
    search: controls.search,
    sortOrder: controls.sortOrder,
    rowLimit: controls.isAvailable ? null : freeRowLimit,
  });
  const hiding = useHiding(source.ownerUsername);
  useAndroidBack(isFocused && controls.isSearching, controls.endSearch);

  const isEmptySet = list.status === 'success' && list.totalCount === 0 && !list.appliedSearch;
  const hasControls = controls.isAvailable && (!isEmptySet || controls.isSearching);

  // The summary is hidden during a search, which keeps the field and its matches above the keyboard.
  function beginSearch() {
    controls.beginSearch();
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }

  const renderRow = ({ item: account }) => (
    <AccountRow
      username={account.username}
      description={describeAccount(account)}
      isMutual={isMutual?.(account)}
      isExiting={account.username === hiding.exitingUsername}
      onHide={rowAction === 'hide' ? hiding.hideAccount : undefined}
      onUnhide={rowAction === 'unhide' ? hiding.unhideAccount : undefined}
    />
  );

  return (
    <FlashList
      ref={listRef}
      testID="account-list"
      data={list.accounts}
      keyExtractor={getAccountKey}
      renderItem={renderRow}
      onEndReached={list.loadNextPage}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        <View style={styles.header}>
          {!controls.isSearching && summary}
          {title && <ListTitle title={title} subtitle={subtitle} list={list} />}
          {hasControls && (
            <ListControls controls={controls} isSortable={isSortable} onFocus={beginSearch} />
          )}
        </View>
      }
      ListFooterComponent={
        <ListFooter
          isStandalone={!title}
          list={list}
          emptyState={emptyState}
          onClearSearch={controls.endSearch}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: GAP, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 4 },
});
