import { StyleSheet, View } from 'react-native';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';

const BENEFITS = [
  { icon: 'list-outline', label: 'The full list' },
  { icon: 'people-outline', label: 'Names in comparisons and history' },
  { icon: 'search-outline', label: 'Search' },
  { icon: 'swap-vertical-outline', label: 'Sort by name or follow date' },
  { icon: 'eye-off-outline', label: 'Hide any number of accounts' },
  { icon: 'notifications-outline', label: 'Reminders to import a new file' },
  { icon: 'ban-outline', label: 'No ads' },
  { icon: 'color-palette-outline', label: 'Extra app icons' },
];

export default function BenefitList() {
  return (
    <Card style={styles.card}>
      {BENEFITS.map(({ icon, label }) => (
        <View key={label} style={styles.benefit}>
          <Icon name={icon} color="premiumText" />
          <AppText style={styles.label}>{label}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 11, paddingVertical: 14 },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  label: { flex: 1 },
});
