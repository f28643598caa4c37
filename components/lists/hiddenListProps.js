import { describeHiddenAccount } from '../../utils/accountDescriptions';
import HiddenIllustration from '../illustrations/HiddenIllustration';

/** The AccountList props that the Hidden tile and Settings share. */
export function getHiddenListProps(ownerUsername) {
  return {
    source: { setName: 'hidden', ownerUsername },
    describeAccount: describeHiddenAccount,
    rowAction: 'unhide',
    emptyState: {
      illustration: HiddenIllustration,
      title: 'No hidden accounts',
      message:
        'Tap the eye beside an account that doesn’t follow back to leave it out of your count.',
    },
  };
}
