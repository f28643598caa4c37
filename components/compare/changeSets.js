/** The four comparison sets, keyed by their name in ACCOUNT_SETS, in display order. */
export const CHANGE_SETS = {
  newFollowers: {
    title: 'New followers',
    icon: 'person-add-outline',
    color: 'positive',
    subtitle: 'They follow you in the later file, and not in the earlier one.',
    emptyTitle: 'No new followers',
    emptyMessage: 'Everyone in the later file already followed you.',
  },
  lostFollowers: {
    title: 'Lost followers',
    icon: 'person-remove-outline',
    color: 'negative',
    subtitle:
      'Not in the later file. They may have unfollowed, left Instagram or changed their name.',
    emptyTitle: 'No lost followers',
    emptyMessage: 'Every earlier follower is still in the later file.',
  },
  unfollowedByYou: {
    title: 'Unfollowed by you',
    icon: 'exit-outline',
    color: 'text',
    subtitle: 'You follow them in the earlier file, and not in the later one.',
    emptyTitle: 'No one unfollowed',
    emptyMessage: 'You still follow everyone from the earlier file.',
  },
  followedBack: {
    title: 'Followed you back',
    icon: 'swap-horizontal-outline',
    color: 'accentText',
    subtitle: 'They didn’t follow you back in the earlier file, and now follow you.',
    emptyTitle: 'No new follow-backs',
    emptyMessage: 'No one you were waiting on followed you between these files.',
  },
};
