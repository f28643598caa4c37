import AccountPicker from '../components/results/AccountPicker';
import ResultsView from '../components/results/ResultsView';
import TopBar from '../components/TopBar';
import { useStoredData } from '../contexts/StoredDataContext';
import { getHomeImport, getOwnerUsernames } from '../utils/imports';
import WelcomeScreen from './WelcomeScreen';

/** Welcome until an import exists; then the Results of the selected owner's latest import. */
export default function HomeScreen() {
  const { imports, settings } = useStoredData();
  const importRecord = getHomeImport(imports, settings.selectedOwner);
  if (!importRecord) return <WelcomeScreen />;

  const hasSeveralOwners = getOwnerUsernames(imports).length > 1;
  return (
    <ResultsView
      importRecord={importRecord}
      topBar={
        <TopBar>
          {hasSeveralOwners && <AccountPicker ownerUsername={importRecord.ownerUsername} />}
        </TopBar>
      }
    />
  );
}
