import { StyleSheet, View } from 'react-native';
import AppText from '../AppText';
import ArchiveIllustration from '../illustrations/ArchiveIllustration';
import ExportOption from './ExportOption';
import OptionRow from './OptionRow';
import PhoneFrame from './PhoneFrame';

const MENU_PATH = [
  { leadingIcon: 'person-circle-outline', value: 'Accounts Center' },
  { leadingIcon: 'document-text-outline', value: 'Your information and permissions' },
  { leadingIcon: 'share-outline', value: 'Export your information' },
];

export function MenuIllustration() {
  return (
    <PhoneFrame title="Settings" description="The menus that lead to Create export">
      {MENU_PATH.map((row) => (
        <OptionRow key={row.value} {...row} trailingIcon="chevron-forward" />
      ))}
      <OptionRow
        leadingIcon="add-circle-outline"
        value="Create export"
        trailingIcon="arrow-forward-circle"
        isHighlighted
      />
    </PhoneFrame>
  );
}

export function OptionsIllustration() {
  return (
    <PhoneFrame
      title="Confirm your export"
      description="The export form, set to Followers and following, All time and JSON"
    >
      <ExportOption name="information" />
      <ExportOption name="dateRange" />
      <ExportOption name="format" />
    </PhoneFrame>
  );
}

export function DownloadIllustration() {
  return (
    <PhoneFrame title="Available downloads" description="A finished export, ready to download">
      <View style={styles.file}>
        <ArchiveIllustration size={104} />
        <AppText variant="secondary" color="mutedText" allowFontScaling={false}>
          instagram-yourname.zip
        </AppText>
      </View>
      <OptionRow
        label="Ready for 4 days"
        value="Download"
        trailingIcon="arrow-down-circle"
        isHighlighted
      />
    </PhoneFrame>
  );
}

const styles = StyleSheet.create({
  file: { alignItems: 'center', gap: 2, paddingVertical: 10 },
});
