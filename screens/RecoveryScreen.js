import Button from '../components/Button';
import Headline from '../components/Headline';
import DamagedFileIllustration from '../components/illustrations/DamagedFileIllustration';
import HistoryIllustration from '../components/illustrations/HistoryIllustration';
import StorageIllustration from '../components/illustrations/StorageIllustration';
import { ScrollScreen } from '../components/Screen';

const HEADLINES = {
  failed: {
    illustration: StorageIllustration,
    title: 'Your data could not be opened',
    message: 'Nothing was deleted. If this phone is low on space, free some and try again.',
  },
  newerDatabase: {
    illustration: HistoryIllustration,
    title: 'Bothways needs an update',
    message: 'Your data was saved by a newer version and is untouched. Update the app to open it.',
  },
  renderError: {
    illustration: DamagedFileIllustration,
    title: 'Something went wrong',
    message: 'Bothways hit a problem showing this screen. Your imports are safe.',
  },
};

/** Shown instead of the app. `cause` is a key of HEADLINES. It needs no provider but safe areas. */
export default function RecoveryScreen({ cause, onRetry }) {
  return (
    <ScrollScreen
      hasHeader={false}
      isCentered
      footer={<Button label="Try again" onPress={onRetry} />}
    >
      <Headline {...HEADLINES[cause]} />
    </ScrollScreen>
  );
}
