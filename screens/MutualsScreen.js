import MutualIllustration from '../components/illustrations/MutualIllustration';
import ImportListScreen from '../components/lists/ImportListScreen';
import SummaryCard from '../components/lists/SummaryCard';
import { useOldestAccount } from '../hooks/useImportQueries';
import { describeMutual } from '../utils/accountDescriptions';
import { formatPercentage, formatUtcDate, selectPlural } from '../utils/format';
import { getImportSource } from '../utils/imports';
import { getDisplayName } from '../utils/usernames';

const EMPTY_STATE = {
  illustration: MutualIllustration,
  title: 'No mutuals yet',
  message: 'When you and another account follow each other, it shows up here.',
};

export default function MutualsScreen({ importRecord }) {
  const { mutualCount, followingCount, hasLimitedDateRange } = importRecord;
  const source = getImportSource('mutuals', importRecord);
  const { data: oldestMutual } = useOldestAccount(source);
  const label = hasLimitedDateRange ? 'Longest-standing in this date range' : 'Longest-standing';

  const summary = mutualCount > 0 && (
    <SummaryCard
      count={mutualCount}
      headline={selectPlural(mutualCount, 'follow goes both ways', 'follows go both ways')}
      details={[
        `That’s ${formatPercentage(mutualCount, followingCount)} of the accounts you follow.`,
        oldestMutual &&
          `${label}: ${getDisplayName(oldestMutual.username)}, since ${formatUtcDate(oldestMutual.listedAt)}.`,
      ]}
    />
  );

  return (
    <ImportListScreen
      importRecord={importRecord}
      source={source}
      summary={summary}
      describeAccount={describeMutual}
      emptyState={EMPTY_STATE}
    />
  );
}
