import { StyleSheet, View } from 'react-native';
import AppText from './AppText';
import Icon from './Icon';

/** A muted line of explanation beside an icon. */
export default function Caption({ icon = 'information-circle-outline', isCentered, children }) {
  return (
    <View style={[styles.row, isCentered && styles.centered]}>
      <View style={styles.icon}>
        <Icon name={icon} size={16} />
      </View>
      <AppText variant="secondary" color="mutedText" style={styles.text}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6, paddingHorizontal: 2 },
  centered: { justifyContent: 'center' },
  icon: { paddingTop: 1 },
  text: { flexShrink: 1 },
});
