import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CONTROL_RADIUS } from '../../constants/layout';
import { useIsLargeText } from '../../hooks/useScreenSize';
import { formatQuantity } from '../../utils/format';
import { formatImportName, formatImportTime } from '../../utils/imports';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';
import PickerSheet from '../sheets/PickerSheet';
import TileRow, { useTileFlex } from '../TileRow';

function toImportOption(importRecord, isDisabled) {
  const followers = formatQuantity(importRecord.followerCount, 'follower');
  return {
    value: importRecord.id,
    label: formatImportName(importRecord),
    description: isDisabled
      ? 'Already on the other side'
      : `${followers} · ${formatImportTime(importRecord)}`,
    isDisabled,
  };
}

function ImportPicker({ label, ownerImports, selectedImport, otherImport, onSelectPair }) {
  const tileFlex = useTileFlex();
  const [isOpen, setIsOpen] = useState(false);
  const importName = formatImportName(selectedImport);
  return (
    <>
      <Card
        aria-label={`${label} import, ${importName}`}
        onPress={() => setIsOpen(true)}
        style={[styles.picker, tileFlex]}
      >
        <View style={styles.labelLine}>
          <AppText variant="footnote" color="mutedText">
            {label}
          </AppText>
          <Icon name="chevron-down" size={16} />
        </View>
        <AppText variant="strong">{importName}</AppText>
      </Card>
      {isOpen && (
        <PickerSheet
          title={`${label} import`}
          options={ownerImports.map((option) =>
            toImportOption(option, option.id === otherImport.id),
          )}
          selectedValue={selectedImport.id}
          onSelect={(importId) => onSelectPair([importId, otherImport.id])}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** `onSelectPair` receives two import ids in no particular order. */
export default function ImportPickers({ earlierImport, laterImport, ...props }) {
  const isStacked = useIsLargeText();
  return (
    <TileRow gap={6}>
      <ImportPicker
        label="Earlier"
        selectedImport={earlierImport}
        otherImport={laterImport}
        {...props}
      />
      <View style={styles.arrow}>
        <Icon name={isStacked ? 'arrow-down' : 'arrow-forward'} size={16} />
      </View>
      <ImportPicker
        label="Later"
        selectedImport={laterImport}
        otherImport={earlierImport}
        {...props}
      />
    </TileRow>
  );
}

const styles = StyleSheet.create({
  picker: { gap: 2, paddingHorizontal: 12, paddingVertical: 10, borderRadius: CONTROL_RADIUS },
  labelLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  arrow: { alignSelf: 'center' },
});
