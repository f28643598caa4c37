import { StyleSheet, View } from 'react-native';
import { useIsFollowedByOwner } from '../../hooks/useImportQueries';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { formatDuration } from '../../utils/duration';
import { formatUtcDate } from '../../utils/format';
import { getSnapshotDate } from '../../utils/imports';
import { getDisplayName, getProfileUrl, isDeletedAccount } from '../../utils/usernames';
import AppText from '../AppText';
import Button from '../Button';
import Caption from '../Caption';
import Card from '../Card';
import EarliestFollowerIllustration from '../illustrations/EarliestFollowerIllustration';
import Skeleton from '../Skeleton';
import Tile from '../Tile';
import TileRow from '../TileRow';

export default function EarliestFollowerCard({ importRecord }) {
  const openUrl = useOpenUrl();
  const { username, followedAt } = importRecord.earliestFollower;
  const { data: isFollowedBack } = useIsFollowedByOwner(importRecord.key, username);

  return (
    <>
      <Card hasGlow style={styles.card}>
        <EarliestFollowerIllustration size={80} />
        <View accessible style={styles.identity}>
          <AppText variant="title" isCentered>
            {getDisplayName(username)}
          </AppText>
          <AppText color="mutedText" isCentered>
            Followed you {formatUtcDate(followedAt)}
          </AppText>
        </View>
        {!isDeletedAccount(username) && (
          <Button
            label="Open in Instagram"
            onPress={() => openUrl(getProfileUrl(username))}
            style={styles.button}
          />
        )}
      </Card>
      <TileRow>
        <Tile icon="time-outline" title="Follower for">
          <AppText variant="value">
            {formatDuration(followedAt, getSnapshotDate(importRecord))}
          </AppText>
        </Tile>
        <Tile icon="swap-horizontal-outline" title="You follow back">
          {isFollowedBack === undefined ? (
            <Skeleton width={44} height={16} />
          ) : (
            <AppText variant="value" color={isFollowedBack ? 'positive' : 'text'}>
              {isFollowedBack ? 'Yes' : 'No'}
            </AppText>
          )}
        </Tile>
      </TileRow>
      <Caption>
        {importRecord.hasLimitedDateRange
          ? 'This is only the earliest within this file’s date range. Others may have followed you long before.'
          : 'This is the earliest among your current followers in this file. Anyone who has since left isn’t in it.'}
      </Caption>
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 6 },
  identity: { alignSelf: 'stretch', gap: 2 },
  button: { alignSelf: 'stretch', marginTop: 10 },
});
