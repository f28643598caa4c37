import { useServices } from '../contexts/ServicesContext';
import { useSetToast } from '../contexts/ToastContext';

const SAVE_FAILURE_MESSAGE = 'Couldn’t save that. Free some space and try again.';

/** Returns `reportFailure(promise, message)`, which shows `message` if `promise` rejects. */
export function useReportFailure() {
  const { haptics } = useServices();
  const setToast = useSetToast();

  return (promise, message = SAVE_FAILURE_MESSAGE) =>
    promise.catch(() => {
      haptics.playError();
      setToast({ message });
    });
}
