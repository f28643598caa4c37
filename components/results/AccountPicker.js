import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../../constants/layout';
import { useStoredData } from '../../contexts/StoredDataContext';
import { useReportFailure } from '../../hooks/useReportFailure';
import { formatQuantity } from '../../utils/format';
import { formatImportName, getOwnerImports, getOwnerUsernames } from '../../utils/imports';
import AppText from '../AppText';
import Avatar from '../Avatar';
import Icon from '../Icon';
import PickerSheet from '../sheets/PickerSheet';
import Touchable from '../Touchable';

function toOwnerOption(imports, username) {
  const ownerImports = getOwnerImports(imports, username);
  const importCount = formatQuantity(ownerImports.length, 'import');
  return {
    value: username,
    label: username,
    description: `${importCount} · Latest ${formatImportName(ownerImports[0])}`,
    leading: <Avatar username={username} />,
  };
}

export default function AccountPicker({ ownerUsername }) {
  const { imports, saveSettings } = useStoredData();
  const reportFailure = useReportFailure();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Touchable
        aria-label={`Switch account, showing ${ownerUsername}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Avatar username={ownerUsername} size={30} />
        <AppText variant="heading" numberOfLines={1} ellipsizeMode="middle" style={styles.name}>
          {ownerUsername}
        </AppText>
        <Icon name="chevron-down" size={16} />
      </Touchable>
      {isOpen && (
        <PickerSheet
          title="Your accounts"
          options={getOwnerUsernames(imports).map((username) => toOwnerOption(imports, username))}
          selectedValue={ownerUsername}
          onSelect={(selectedOwner) => reportFailure(saveSettings({ selectedOwner }))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  name: { flexShrink: 1 },
});
