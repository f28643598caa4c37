import EmptyState from './EmptyState';
import DamagedFileIllustration from './illustrations/DamagedFileIllustration';

export default function LoadFailure({ onRetry }) {
  return (
    <EmptyState
      illustration={DamagedFileIllustration}
      title="This didn’t load"
      message="Your imports are still saved on this phone."
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
