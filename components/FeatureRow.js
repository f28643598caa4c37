import { StyleSheet, View } from 'react-native';
import AppText from './AppText';
import Icon from './Icon';

export default function FeatureRow({ icon, title, description }) {
  return (
    <View accessible style={styles.row}>
      <Icon name={icon} size={22} color="accentText" />
      <View style={styles.text}>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="secondary" color="mutedText">
          {description}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 14 },
  text: { flex: 1, gap: 2 },
});
