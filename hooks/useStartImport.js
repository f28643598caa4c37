import { useNavigation } from '@react-navigation/native';
import { useImportActions } from '../contexts/ImportFlowContext';

/** Returns the handler of every "Import ZIP" and "Try again" button. */
export function useStartImport() {
  const navigation = useNavigation();
  const { startImport } = useImportActions();
  return () => startImport(() => navigation.navigate('Import'));
}
