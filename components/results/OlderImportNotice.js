import { useNavigation } from '@react-navigation/native';
import { useStoredData } from '../../contexts/StoredDataContext';
import { useReportFailure } from '../../hooks/useReportFailure';
import { formatImportName } from '../../utils/imports';
import Notice from '../Notice';

export default function OlderImportNotice({ importRecord }) {
  const navigation = useNavigation();
  const { saveSettings } = useStoredData();
  const reportFailure = useReportFailure();

  async function showLatestImport() {
    await saveSettings({ selectedOwner: importRecord.ownerUsername });
    navigation.popToTop();
  }

  return (
    <Notice
      icon="time-outline"
      message={`You’re looking at an older import, from ${formatImportName(importRecord)}.`}
      action={{ label: 'Back to the latest', onPress: () => reportFailure(showLatestImport()) }}
    />
  );
}
