import { StyleSheet, View } from 'react-native';
import { formatCount, formatQuantity } from '../../utils/format';
import AppText from '../AppText';

function describeSize({ accounts, totalCount, lockedCount, appliedSearch }) {
  if (appliedSearch) return formatQuantity(totalCount, 'match', 'matches');
  if (accounts.length === 0) return '';
  if (lockedCount > 0) return `${formatCount(accounts.length)} of ${formatCount(totalCount)}`;
  return formatQuantity(totalCount, 'account');
}

export default function ListTitle({ title, subtitle, list }) {
  return (
    <View style={styles.container}>
      <View style={styles.titleLine}>
        <AppText variant="heading" role="heading" style={styles.title}>
          {title}
        </AppText>
        <AppText variant="secondary" color="mutedText">
          {describeSize(list)}
        </AppText>
      </View>
      {subtitle && (
        <AppText variant="secondary" color="mutedText">
          {subtitle}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 2, marginTop: 6 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  title: { flexShrink: 1 },
});
