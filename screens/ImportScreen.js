import { useEffect, useEffectEvent } from 'react';
import CalendarIllustration from '../components/illustrations/CalendarIllustration';
import HistoryIllustration from '../components/illustrations/HistoryIllustration';
import { describeImportError } from '../components/import/importErrors';
import ImportMessage from '../components/import/ImportMessage';
import ImportProgress from '../components/import/ImportProgress';
import OwnerForm from '../components/import/OwnerForm';
import { Screen } from '../components/Screen';
import { useImportActions, useImportStep } from '../contexts/ImportFlowContext';
import { useStoredData } from '../contexts/StoredDataContext';
import { useReportFailure } from '../hooks/useReportFailure';
import { useStartImport } from '../hooks/useStartImport';
import { formatUtcDate } from '../utils/format';
import { getOwnerImports } from '../utils/imports';

export default function ImportScreen({ navigation }) {
  const step = useImportStep();
  const { cancelImport } = useImportActions();
  const { imports, saveSettings } = useStoredData();
  const startImport = useStartImport();
  const reportFailure = useReportFailure();

  // Leaving by any route, including the system's back gesture, cancels a running import.
  useEffect(() => cancelImport, [cancelImport]);

  function openResults() {
    const [latestImport] = getOwnerImports(imports, step.ownerUsername);
    navigation.popToTop();
    if (latestImport.id !== step.importId) {
      navigation.navigate('ImportResults', { importId: step.importId });
    }
  }

  const handleSuccess = useEffectEvent(openResults);
  useEffect(() => {
    if (step.status === 'ready') handleSuccess();
  }, [step.status]);

  async function openDuplicate() {
    await saveSettings({ selectedOwner: step.ownerUsername });
    openResults();
  }

  const closeScreen = () => navigation.goBack();
  const guideAction = {
    label: 'Open guide',
    onPress: () => navigation.popTo('Guide', { stepIndex: 0 }),
  };

  switch (step.status) {
    case 'running':
      return <ImportProgress step={step} onCancel={closeScreen} />;
    case 'needsOwner':
      return (
        <OwnerForm
          suggestedUsername={step.suggestedUsername}
          onSubmit={step.submitAnswer}
          onCancel={closeScreen}
        />
      );
    case 'limitedDateRange':
      return (
        <ImportMessage
          illustration={CalendarIllustration}
          title="Some followers may be missing"
          message={`The followers in this file start on ${formatUtcDate(step.followersStartAt)}. Anyone who followed you before that would look like they don’t follow you back. Create a new export with:`}
          optionName="dateRange"
          primaryAction={guideAction}
          secondaryAction={{
            label: 'I chose All time, show results',
            onPress: () => step.submitAnswer(true),
          }}
          onClose={closeScreen}
        />
      );
    case 'duplicate':
      return (
        <ImportMessage
          illustration={HistoryIllustration}
          title="You already have this one"
          message={`This file matches an earlier import of ${step.ownerUsername}, so nothing was added. To see changes, request a new export.`}
          primaryAction={{
            label: 'Already imported — view it',
            onPress: () => reportFailure(openDuplicate()),
          }}
          secondaryAction={{ label: 'Choose another file', onPress: startImport }}
          onClose={closeScreen}
        />
      );
    case 'failed':
      return (
        <ImportMessage
          {...describeImportError(step)}
          primaryAction={{ label: 'Try again', onPress: startImport }}
          secondaryAction={guideAction}
          onClose={closeScreen}
        />
      );
    default:
      return <Screen hasHeader={false} />;
  }
}
