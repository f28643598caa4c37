import ImportListScreen from '../components/lists/ImportListScreen';
import { NO_FOLLOWING_STATE } from '../components/lists/noFollowingState';
import SummaryCard from '../components/lists/SummaryCard';
import { describeFollowedAccount } from '../utils/accountDescriptions';
import { formatCount, selectPlural } from '../utils/format';
import { getImportSource } from '../utils/imports';

export default function FollowingScreen({ importRecord }) {
  const { followingCount, mutualCount } = importRecord;

  const summary = followingCount > 0 && (
    <SummaryCard
      count={followingCount}
      headline={`${selectPlural(followingCount, 'account')} you follow`}
      details={[
        `${formatCount(mutualCount)} ${selectPlural(mutualCount, 'follows', 'follow')} you back.`,
      ]}
    />
  );

  return (
    <ImportListScreen
      importRecord={importRecord}
      source={getImportSource('following', importRecord)}
      summary={summary}
      describeAccount={describeFollowedAccount}
      isMutual={(account) => account.followsYou}
      emptyState={NO_FOLLOWING_STATE}
    />
  );
}
