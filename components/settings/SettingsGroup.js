import { StyleSheet, View } from 'react-native';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';

/** A titled card of rows. `isLocked` marks the group as a Premium feature. */
export default function SettingsGroup({ title, isLocked, children }) {
  return (
    <View style={styles.group}>
      <View style={styles.titleLine}>
        <AppText variant="label" color="mutedText" role="heading" style={styles.title}>
          {title}
        </AppText>
        {isLocked && (
          <>
            <Icon name="lock-closed" size={12} color="premiumText" />
            <AppText variant="label" color="premiumText">
              Premium
            </AppText>
          </>
        )}
      </View>
      <Card style={styles.card}>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 8, marginTop: 8 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingHorizontal: 4 },
  title: { flex: 1 },
  card: { padding: 0 },
});
