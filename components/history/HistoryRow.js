import { useRef } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { CARD_RADIUS } from '../../constants/layout';
import { createStylesHook } from '../../hooks/useTheme';
import { formatCount, formatQuantity } from '../../utils/format';
import { formatImportName, formatImportTime } from '../../utils/imports';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';
import StatRow from '../StatRow';
import Touchable from '../Touchable';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete import' }];
const LIMITED_RANGE_TEXT = 'Limited date range: these numbers may be wrong';

function getAccessibilityLabel(importRecord) {
  return [
    formatImportName(importRecord),
    importRecord.ownerUsername,
    formatQuantity(importRecord.followerCount, 'follower'),
    `${formatCount(importRecord.followingCount)} following`,
    `${formatCount(importRecord.nonFollowerCount)} not following back`,
    formatImportTime(importRecord),
    importRecord.hasLimitedDateRange && LIMITED_RANGE_TEXT,
  ]
    .filter(Boolean)
    .join(', ');
}

export default function HistoryRow({ importRecord, isLocked, onOpen, onDelete }) {
  const styles = useStyles();
  const swipeableRef = useRef(null);
  const isSwiped = useRef(false);

  // The release that ends a swipe does not open the import.
  function handlePress() {
    if (!isSwiped.current) onOpen(importRecord);
  }

  function requestDelete() {
    swipeableRef.current.close();
    onDelete(importRecord);
  }

  // A screen reader reaches this through the card's accessibility action instead.
  const renderDeleteButton = () => (
    <Touchable aria-hidden onPress={requestDelete} style={styles.deleteButton}>
      <Icon name="trash-outline" size={22} color="onDarkFill" />
      <AppText variant="label" color="onDarkFill">
        Delete
      </AppText>
    </Touchable>
  );

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (isSwiped.current = true)}
      onSwipeableClose={() => (isSwiped.current = false)}
      renderRightActions={renderDeleteButton}
    >
      <Card
        aria-label={getAccessibilityLabel(importRecord)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={requestDelete}
        onPress={handlePress}
        style={styles.card}
      >
        <View style={styles.titleLine}>
          <View style={styles.titleText}>
            <AppText variant="heading">{formatImportName(importRecord)}</AppText>
            <AppText variant="secondary" color="mutedText">
              {importRecord.ownerUsername} · {formatImportTime(importRecord)}
            </AppText>
            {importRecord.hasLimitedDateRange && (
              <AppText variant="secondary" color="warning">
                {LIMITED_RANGE_TEXT}
              </AppText>
            )}
          </View>
          <Icon
            name={isLocked ? 'lock-closed-outline' : 'chevron-forward'}
            size={18}
            color={isLocked ? 'premiumText' : 'mutedText'}
          />
        </View>
        <StatRow
          stats={[
            { label: 'Followers', count: importRecord.followerCount },
            { label: 'Following', count: importRecord.followingCount },
            {
              label: 'Don’t follow back',
              count: importRecord.nonFollowerCount,
              color: 'accentText',
            },
          ]}
        />
      </Card>
    </ReanimatedSwipeable>
  );
}

const useStyles = createStylesHook((palette) => ({
  card: { paddingTop: 14, paddingBottom: 8 },
  titleLine: { flexDirection: 'row', gap: 8 },
  titleText: { flex: 1, gap: 2 },
  deleteButton: {
    minWidth: 84,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    marginLeft: 8,
    paddingHorizontal: 12,
    borderRadius: CARD_RADIUS,
    backgroundColor: palette.destructive,
  },
}));
