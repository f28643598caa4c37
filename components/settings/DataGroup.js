import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { STORE_MESSAGES } from '../../constants/premium';
import { useServices } from '../../contexts/ServicesContext';
import { useStoredData } from '../../contexts/StoredDataContext';
import { useSetToast } from '../../contexts/ToastContext';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { usePalette } from '../../hooks/useTheme';
import { deleteAllData } from '../../services/deleteAllData';
import Icon from '../Icon';
import ConfirmDeleteSheet from '../sheets/ConfirmDeleteSheet';
import SettingsGroup from './SettingsGroup';
import SettingsRow from './SettingsRow';

export default function DataGroup() {
  const palette = usePalette();
  const navigation = useNavigation();
  const services = useServices();
  const { reloadStoredData } = useStoredData();
  const setToast = useSetToast();
  const [activeAction, runExclusively] = useExclusiveAction();
  const [isConfirming, setIsConfirming] = useState(false);
  const isRestoring = activeAction === 'restore';

  async function restorePurchases() {
    setToast({ message: STORE_MESSAGES[await services.entitlementService.restore()] });
  }

  async function confirmDeletion() {
    await deleteAllData(services).finally(reloadStoredData);
    navigation.popToTop();
  }

  return (
    <SettingsGroup title="Your data">
      <SettingsRow
        icon="eye-off-outline"
        label="Manage hidden accounts"
        onPress={() => navigation.navigate('ManageHidden')}
      >
        <Icon name="chevron-forward" size={18} />
      </SettingsRow>
      <SettingsRow
        icon="lock-closed-outline"
        label="Privacy"
        hasDivider
        onPress={() => navigation.navigate('Privacy')}
      >
        <Icon name="chevron-forward" size={18} />
      </SettingsRow>
      <SettingsRow
        icon="refresh-outline"
        label="Restore purchases"
        hasDivider
        aria-busy={isRestoring}
        onPress={() => runExclusively('restore', restorePurchases)}
      >
        {isRestoring && <ActivityIndicator color={palette.mutedText} />}
      </SettingsRow>
      <SettingsRow
        icon="trash-outline"
        label="Delete all data"
        color="negative"
        hasDivider
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDeleteSheet
          title="Delete all data?"
          message="Every import, hidden account and setting is removed from this phone for good. Your own ZIP files and any subscription stay as they are."
          confirmLabel="Delete everything"
          onConfirm={confirmDeletion}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </SettingsGroup>
  );
}
