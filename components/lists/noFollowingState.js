import PeopleIllustration from '../illustrations/PeopleIllustration';

/** The empty state of every list that derives from an empty following list. */
export const NO_FOLLOWING_STATE = {
  illustration: PeopleIllustration,
  title: 'You don’t follow anyone',
  message: 'This file lists no accounts that you follow.',
};
