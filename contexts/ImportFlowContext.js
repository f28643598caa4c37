import { createContext, useContext, useMemo, useRef, useState } from 'react';
import { useServices } from './ServicesContext';
import { useStoredData } from './StoredDataContext';

const ImportStepContext = createContext(null);
const ImportActionsContext = createContext(null);

const PICKER_FAILURE = { status: 'failed', errorCode: 'PICKER_FAILED' };
const RELOAD_FAILURE = { status: 'failed', errorCode: 'RELOAD_FAILED' };

/** Runs one import at a time, from the file picker to its result. */
export function ImportFlowProvider({ children }) {
  const { picker, importService, haptics } = useServices();
  const { reloadStoredData } = useStoredData();
  const [step, setStep] = useState(null);
  const activeController = useRef(null);

  const actions = useMemo(() => {
    async function runImport(pickedFile, signal) {
      const showProgress = (progress) =>
        setStep({ status: 'running', fileName: pickedFile.name, ...progress });
      const askQuestion = (status) => (details) =>
        new Promise((resolve) => setStep({ status, ...details, submitAnswer: resolve }));

      showProgress({ stage: 'unzipping' });
      const result = await importService.importFile(pickedFile, {
        signal,
        onProgress: showProgress,
        requestOwner: askQuestion('needsOwner'),
        confirmLimitedDateRange: askQuestion('limitedDateRange'),
      });
      if (result.status !== 'ready') return result;

      // Also after a cancel: one that arrives after the commit leaves a saved import.
      return reloadStoredData().then(
        () => result,
        () => RELOAD_FAILURE,
      );
    }

    function showResult(result) {
      if (result.status === 'ready') haptics.playSuccess();
      if (result.status === 'failed') haptics.playError();
      setStep({ ...result, completedTime: Date.now() });
    }

    /** Opens the picker, and calls `onStart` unless the user cancels it. */
    async function startImport(onStart) {
      if (activeController.current) return;
      const controller = new AbortController();
      activeController.current = controller;
      try {
        const pickedFile = await picker.pickFile();
        if (!pickedFile) return;
        onStart();
        showResult(await runImport(pickedFile, controller.signal));
      } catch {
        onStart();
        showResult(PICKER_FAILURE);
      } finally {
        activeController.current = null;
      }
    }

    return { startImport, cancelImport: () => activeController.current?.abort() };
  }, [picker, importService, haptics, reloadStoredData]);

  return (
    <ImportActionsContext value={actions}>
      <ImportStepContext value={step}>{children}</ImportStepContext>
    </ImportActionsContext>
  );
}

/**
 * Returns the current step. Its `status` is 'running', a question ('needsOwner' or
 * 'limitedDateRange', each with `submitAnswer`), or the status of importFile's result.
 */
export function useImportStep() {
  return useContext(ImportStepContext);
}

/** Returns when the most recent import flow saved `importId`, in epoch ms; otherwise null. */
export function useImportCompletedTime(importId) {
  const step = useImportStep();
  return step?.status === 'ready' && step.importId === importId ? step.completedTime : null;
}

export function useImportActions() {
  return useContext(ImportActionsContext);
}
