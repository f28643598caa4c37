import Caption from '../components/Caption';
import DamagedFileIllustration from '../components/illustrations/DamagedFileIllustration';
import HourglassIllustration from '../components/illustrations/HourglassIllustration';
import ImportListScreen from '../components/lists/ImportListScreen';
import SummaryCard from '../components/lists/SummaryCard';
import { useOldestAccount } from '../hooks/useImportQueries';
import { describePendingRequest } from '../utils/accountDescriptions';
import { formatDuration } from '../utils/duration';
import { selectPlural } from '../utils/format';
import { getImportSource, getSnapshotDate } from '../utils/imports';

const NONE_PENDING = {
  illustration: HourglassIllustration,
  title: 'None pending',
  message: 'No follow request that you sent is waiting for an answer.',
};

const UNREADABLE = {
  illustration: DamagedFileIllustration,
  title: 'This list could not be read',
  message:
    'Your file has pending requests in a form Bothways doesn’t recognize. Your other results are not affected.',
};

export default function PendingScreen({ importRecord }) {
  const { pendingCount } = importRecord;
  const source = getImportSource('pending', importRecord);
  const snapshotDate = getSnapshotDate(importRecord);
  const { data: oldestRequest } = useOldestAccount(source);

  const summary = pendingCount > 0 && (
    <>
      <SummaryCard
        count={pendingCount}
        headline={selectPlural(
          pendingCount,
          'request you sent is waiting',
          'requests you sent are waiting',
        )}
        details={[
          oldestRequest &&
            `The longest wait was ${formatDuration(oldestRequest.listedAt, snapshotDate)} when you ${importRecord.exportedOn ? 'exported' : 'imported'}.`,
        ]}
      />
      <Caption>To cancel a request, open the profile in Instagram and tap Requested.</Caption>
    </>
  );

  return (
    <ImportListScreen
      importRecord={importRecord}
      source={source}
      summary={summary}
      describeAccount={(account) => describePendingRequest(account, snapshotDate)}
      emptyState={pendingCount === null ? UNREADABLE : NONE_PENDING}
    />
  );
}
