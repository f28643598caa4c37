import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN } from '../../constants/layout';
import EmptyState from '../EmptyState';
import SearchIllustration from '../illustrations/SearchIllustration';
import LoadFailure from '../LoadFailure';
import LockedRow from './LockedRow';
import SkeletonRows from './SkeletonRows';

function ListStatus({ list, emptyState, isStandalone, onClearSearch }) {
  if (list.status === 'pending') {
    return (
      <View accessible role="progressbar" aria-label="Loading accounts">
        <SkeletonRows rowCount={4} />
      </View>
    );
  }
  if (list.status === 'error') return <LoadFailure onRetry={list.reload} />;
  if (list.lockedCount > 0) {
    return <LockedRow lockedCount={list.lockedCount} visibleCount={list.accounts.length} />;
  }
  if (list.totalCount > 0) return null;
  if (!list.appliedSearch) return <EmptyState {...emptyState} isStandalone={isStandalone} />;
  return (
    <EmptyState
      illustration={SearchIllustration}
      title="No matches"
      message={`No username in this list contains “${list.appliedSearch}”.`}
      action={{ label: 'Clear search', onPress: onClearSearch }}
    />
  );
}

/** What follows the rows: the loading, failed, locked or empty state. */
export default function ListFooter(props) {
  return (
    <View style={styles.footer}>
      <ListStatus {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
});
