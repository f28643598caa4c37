import { StyleSheet, View } from 'react-native';
import { CONTROL_RADIUS } from '../../constants/layout';
import { formatUtcDate } from '../../utils/format';
import { getDisplayName } from '../../utils/usernames';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';
import EarliestFollowerIllustration from '../illustrations/EarliestFollowerIllustration';

function getWording({ earliestFollower, hasLimitedDateRange, followerCount }) {
  if (!earliestFollower) {
    const value =
      followerCount === 0 ? 'No followers in this file' : 'No follow dates in this file';
    return { title: 'Earliest follower', value };
  }
  const label = hasLimitedDateRange ? 'Earliest in this date range' : 'Earliest follower';
  return {
    title: `${label} · ${formatUtcDate(earliestFollower.followedAt)}`,
    value: getDisplayName(earliestFollower.username),
  };
}

export default function EarliestFollowerTile({ importRecord, onOpen }) {
  const { title, value } = getWording(importRecord);
  return (
    <Card
      aria-label={`${title}, ${value}`}
      onPress={() => onOpen('EarliestFollower')}
      style={styles.tile}
    >
      <EarliestFollowerIllustration size={40} />
      <View style={styles.text}>
        <AppText variant="secondary" color="mutedText">
          {title}
        </AppText>
        <AppText variant="strong">{value}</AppText>
      </View>
      <Icon name="chevron-forward" size={18} />
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    paddingVertical: 9,
    borderRadius: CONTROL_RADIUS,
  },
  text: { flex: 1 },
});
