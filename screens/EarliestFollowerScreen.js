import CalendarIllustration from '../components/illustrations/CalendarIllustration';
import PeopleIllustration from '../components/illustrations/PeopleIllustration';
import EarliestFollowerCard from '../components/lists/EarliestFollowerCard';
import ImportListScreen from '../components/lists/ImportListScreen';
import { describeFollower } from '../utils/accountDescriptions';
import { getImportSource } from '../utils/imports';

const NO_OTHER_FOLLOWER = {
  illustration: PeopleIllustration,
  title: 'No one else yet',
  message: 'No other follower in this file has a follow date.',
};

const NO_DATED_FOLLOWER = {
  illustration: CalendarIllustration,
  title: 'No earliest follower',
  message: 'This file has no follower with a follow date, so there’s no telling who came first.',
};

export default function EarliestFollowerScreen({ importRecord }) {
  const hasEarliestFollower = importRecord.earliestFollower !== null;
  return (
    <ImportListScreen
      importRecord={importRecord}
      source={getImportSource('nextEarliestFollowers', importRecord)}
      summary={hasEarliestFollower && <EarliestFollowerCard importRecord={importRecord} />}
      title={hasEarliestFollower && 'Next earliest'}
      defaultSortOrder="oldest"
      isSortable={false}
      describeAccount={describeFollower}
      isMutual={(account) => account.isFollowedByYou}
      emptyState={hasEarliestFollower ? NO_OTHER_FOLLOWER : NO_DATED_FOLLOWER}
    />
  );
}
