import {
  createChangeDescriber,
  describeFollowedAccount,
  describeFollower,
  describeHiddenAccount,
  describeMutual,
  describePendingRequest,
} from '../../utils/accountDescriptions';

const EARLIER = '2020-01-01T00:00:00.000Z';
const LATER = '2021-06-15T00:00:00.000Z';

test.each([describeFollowedAccount, describeFollower, describeMutual, describePendingRequest])(
  '%p says when the file has no date',
  (describeAccount) => {
    const account = { listedAt: null, followedYouAt: null, youFollowedAt: null };
    expect(describeAccount(account)).toBe('No date in your file');
  },
);

test("describeHiddenAccount uses the phone's time zone", () => {
  expect(describeHiddenAccount({ listedAt: EARLIER })).toBe('Hidden Dec 31, 2019');
});

test('describePendingRequest measures the age up to the snapshot date', () => {
  expect(describePendingRequest({ listedAt: EARLIER }, '2020-04-10')).toBe(
    'Sent Jan 1, 2020 · 3 months',
  );
});

test.each([
  [LATER, EARLIER, LATER, 'Since Jun 15, 2021 · They followed first'],
  [LATER, LATER, EARLIER, 'Since Jun 15, 2021 · You followed first'],
  [LATER, LATER, LATER, 'Since Jun 15, 2021 · Followed together'],
  [null, EARLIER, null, 'Followed you Jan 1, 2020 · Your date is missing'],
  [null, null, EARLIER, 'You followed Jan 1, 2020 · Their date is missing'],
])(
  'describeMutual of %s, %s and %s is "%s"',
  (listedAt, followedYouAt, youFollowedAt, expected) => {
    expect(describeMutual({ listedAt, followedYouAt, youFollowedAt })).toBe(expected);
  },
);

describe('createChangeDescriber', () => {
  const renames = {
    followers: [{ oldUsername: 'old.follower', newUsername: 'new.follower' }],
    following: [{ oldUsername: 'old.followed', newUsername: '__deleted__abc' }],
  };

  test.each([
    ['lostFollowers', 'old.follower', 'Probably renamed to new.follower'],
    ['newFollowers', 'new.follower', 'Probably was old.follower'],
    ['unfollowedByYou', 'old.followed', 'Probably renamed to Deleted account'],
    ['unfollowedByYou', 'old.follower', 'You followed Jan 1, 2020'],
    ['lostFollowers', 'old.followed', 'Followed you Jan 1, 2020'],
  ])('in %s, describes %s as "%s"', (setName, username, expected) => {
    const describeAccount = createChangeDescriber(setName, renames);
    expect(describeAccount({ username, listedAt: EARLIER })).toBe(expected);
  });

  test('notes a lost follower whom the user still follows', () => {
    const describeAccount = createChangeDescriber('lostFollowers', renames);
    expect(describeAccount({ username: 'ada', listedAt: EARLIER, isFollowedByYou: true })).toBe(
      'Followed you Jan 1, 2020 · You follow them',
    );
  });
});
