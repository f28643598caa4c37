import { useState } from 'react';
import ChipGroup from '../components/ChipGroup';
import MutualIllustration from '../components/illustrations/MutualIllustration';
import PeopleIllustration from '../components/illustrations/PeopleIllustration';
import ImportListScreen from '../components/lists/ImportListScreen';
import SummaryCard from '../components/lists/SummaryCard';
import { describeFollower } from '../utils/accountDescriptions';
import { formatCount, selectPlural } from '../utils/format';
import { getImportSource } from '../utils/imports';

const FILTER_OPTIONS = [
  { value: 'followers', label: 'All' },
  { value: 'followersNotFollowed', label: 'You don’t follow back' },
];

const EMPTY_STATES = {
  followers: {
    illustration: PeopleIllustration,
    title: 'No followers yet',
    message: 'This file lists no one who follows you.',
  },
  followersNotFollowed: {
    illustration: MutualIllustration,
    title: 'You follow everyone back',
    message: 'Every follower in this file is a mutual.',
  },
};

function describeFollowedBack({ followerCount, mutualCount }) {
  if (mutualCount === followerCount) return 'You follow everyone back.';
  if (mutualCount === 0) return 'You follow no one back.';
  return `You follow ${formatCount(mutualCount)} back, and don’t follow ${formatCount(followerCount - mutualCount)}.`;
}

export default function FollowersScreen({ importRecord }) {
  const [setName, selectSet] = useState('followers');
  const { followerCount } = importRecord;

  const summary = followerCount > 0 && (
    <>
      <SummaryCard
        count={followerCount}
        headline={selectPlural(followerCount, 'account follows you', 'accounts follow you')}
        details={[describeFollowedBack(importRecord)]}
      />
      <ChipGroup
        label="Filter"
        options={FILTER_OPTIONS}
        selectedValue={setName}
        onSelect={selectSet}
      />
    </>
  );

  return (
    <ImportListScreen
      importRecord={importRecord}
      source={getImportSource(setName, importRecord)}
      summary={summary}
      // Newest first would show free users the new followers that Compare locks.
      defaultSortOrder="oldest"
      describeAccount={describeFollower}
      isMutual={(account) => account.isFollowedByYou}
      emptyState={EMPTY_STATES[setName]}
    />
  );
}
