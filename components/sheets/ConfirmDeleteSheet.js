import { StyleSheet } from 'react-native';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useReportFailure } from '../../hooks/useReportFailure';
import AppText from '../AppText';
import Button from '../Button';
import Sheet from './Sheet';

/** Stays open, with a spinner, until the promise from `onConfirm` settles. */
export default function ConfirmDeleteSheet({ title, message, confirmLabel, onConfirm, onClose }) {
  const reportFailure = useReportFailure();
  const [activeAction, runExclusively] = useExclusiveAction();
  const isDeleting = activeAction !== null;

  async function confirmDelete() {
    await reportFailure(onConfirm(), 'Couldn’t finish deleting. Please try again.');
    onClose();
  }

  return (
    <Sheet title={title} isDismissible={!isDeleting} onClose={onClose}>
      <AppText color="mutedText" style={styles.message}>
        {message}
      </AppText>
      <Button
        label={confirmLabel}
        variant="destructive"
        isBusy={isDeleting}
        onPress={() => runExclusively('delete', confirmDelete)}
      />
      <Button label="Cancel" variant="secondary" isDisabled={isDeleting} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: 8 },
});
