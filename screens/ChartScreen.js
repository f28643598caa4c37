import { useState } from 'react';
import { View } from 'react-native';
import Caption from '../components/Caption';
import FollowerChart from '../components/chart/FollowerChart';
import DateRangeNotice from '../components/DateRangeNotice';
import EmptyState from '../components/EmptyState';
import Footnote from '../components/Footnote';
import ChartIllustration from '../components/illustrations/ChartIllustration';
import LoadFailure from '../components/LoadFailure';
import { ScrollScreen } from '../components/Screen';
import SegmentedControl from '../components/SegmentedControl';
import Skeleton from '../components/Skeleton';
import { CARD_RADIUS } from '../constants/layout';
import { useFollowerMonths } from '../hooks/useImportQueries';
import { groupIntoPeriods } from '../utils/chartPeriods';
import { formatQuantity, selectPlural } from '../utils/format';
import { formatFootnote } from '../utils/imports';

const GROUPING_OPTIONS = [
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
];

function describeUndated(undatedCount) {
  const subject = formatQuantity(undatedCount, 'follower has', 'followers have');
  return `${subject} no date in your file and ${selectPlural(undatedCount, 'is', 'are')} left out.`;
}

function ChartContent({ importRecord }) {
  const [grouping, setGrouping] = useState('month');
  const { data: monthCounts, isError, refetch } = useFollowerMonths(importRecord.key);

  if (isError) return <LoadFailure onRetry={refetch} />;
  if (!monthCounts) {
    return (
      <View accessible role="progressbar" aria-label="Loading chart">
        <Skeleton width="100%" height={400} radius={CARD_RADIUS} />
      </View>
    );
  }
  if (monthCounts.length === 0) {
    return (
      <EmptyState
        illustration={ChartIllustration}
        isStandalone
        title="Nothing to chart"
        message="This file has no follower with a follow date."
      />
    );
  }

  const datedCount = monthCounts.reduce((sum, { followerCount }) => sum + followerCount, 0);
  const undatedCount = importRecord.followerCount - datedCount;
  return (
    <>
      <SegmentedControl
        label="Group by"
        options={GROUPING_OPTIONS}
        selectedValue={grouping}
        onSelect={setGrouping}
      />
      <FollowerChart
        key={grouping}
        periods={groupIntoPeriods(monthCounts, grouping)}
        grouping={grouping}
        datedCount={datedCount}
      />
      <Caption>
        This groups your current followers by the date they followed you. It is not a history of
        your follower totals.
      </Caption>
      {undatedCount > 0 && (
        <Caption icon="calendar-clear-outline">{describeUndated(undatedCount)}</Caption>
      )}
    </>
  );
}

export default function ChartScreen({ importRecord }) {
  return (
    <ScrollScreen footer={<Footnote>{formatFootnote(importRecord)}</Footnote>}>
      <DateRangeNotice imports={[importRecord]} />
      <ChartContent importRecord={importRecord} />
    </ScrollScreen>
  );
}
