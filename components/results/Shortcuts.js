import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useStartImport } from '../../hooks/useStartImport';
import { useIsLargeText } from '../../hooks/useScreenSize';
import AppText from '../AppText';
import ArchiveIllustration from '../illustrations/ArchiveIllustration';
import ChartIllustration from '../illustrations/ChartIllustration';
import HistoryIllustration from '../illustrations/HistoryIllustration';
import ShareIllustration from '../illustrations/ShareIllustration';
import Touchable from '../Touchable';

export default function Shortcuts({ onOpen }) {
  const navigation = useNavigation();
  const startImport = useStartImport();
  const width = useIsLargeText() ? '50%' : '25%';

  // Results that was opened from History returns to it instead of stacking a second one.
  const openHistory = () => navigation.navigate('History', undefined, { pop: true });

  const shortcuts = [
    { label: 'Import ZIP', Illustration: ArchiveIllustration, onPress: startImport },
    { label: 'Chart', Illustration: ChartIllustration, onPress: () => onOpen('Chart') },
    { label: 'History', Illustration: HistoryIllustration, onPress: openHistory },
    { label: 'Share card', Illustration: ShareIllustration, onPress: () => onOpen('ShareCard') },
  ];

  return (
    <View style={styles.row}>
      {shortcuts.map(({ label, Illustration, onPress }) => (
        <Touchable key={label} onPress={onPress} style={[styles.shortcut, { width }]}>
          <Illustration size={46} />
          <AppText variant="shortcut" isCentered>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 12 },
  shortcut: { alignItems: 'center', gap: 2 },
});
