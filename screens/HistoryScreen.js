import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import Caption from '../components/Caption';
import Footnote from '../components/Footnote';
import HistoryRow from '../components/history/HistoryRow';
import { Screen } from '../components/Screen';
import ConfirmDeleteSheet from '../components/sheets/ConfirmDeleteSheet';
import { GAP, SCREEN_MARGIN } from '../constants/layout';
import { useEntitlement } from '../contexts/EntitlementContext';
import { useServices } from '../contexts/ServicesContext';
import { useStoredData } from '../contexts/StoredDataContext';
import { deleteImport } from '../database/deletion';
import { useOpenPaywall } from '../hooks/useOpenPaywall';
import { formatImportName } from '../utils/imports';

export default function HistoryScreen({ navigation }) {
  const { database } = useServices();
  const { imports, reloadStoredData } = useStoredData();
  const { isPremium } = useEntitlement();
  const openPaywall = useOpenPaywall();
  const [importToDelete, setImportToDelete] = useState(null);

  function openImport({ id }) {
    if (isPremium) navigation.navigate('ImportResults', { importId: id, requiresPremium: true });
    else openPaywall('Open any earlier import, with its names.');
  }

  async function confirmDelete() {
    await deleteImport(database, importToDelete.key);
    const storedData = await reloadStoredData();
    if (storedData.imports.length === 0) navigation.popToTop();
  }

  return (
    <Screen footer={<Footnote>Each import reflects its file, not live activity</Footnote>}>
      <FlatList
        data={imports}
        initialNumToRender={6}
        windowSize={5}
        contentContainerStyle={styles.content}
        renderItem={({ item }) => (
          <HistoryRow
            importRecord={item}
            isLocked={!isPremium}
            onOpen={openImport}
            onDelete={setImportToDelete}
          />
        )}
        ListFooterComponent={
          <Caption icon="arrow-back-outline" isCentered>
            Swipe an import left to delete it
          </Caption>
        }
      />
      {importToDelete && (
        <ConfirmDeleteSheet
          title="Delete this import?"
          message={`The ${formatImportName(importToDelete)} import of ${importToDelete.ownerUsername} is removed from this phone for good. Your ZIP file and hidden accounts stay.`}
          confirmLabel="Delete import"
          onConfirm={confirmDelete}
          onClose={() => setImportToDelete(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: GAP, padding: SCREEN_MARGIN, paddingTop: 4 },
});
