import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { ROW_HEIGHT, SCREEN_MARGIN } from '../../constants/layout';
import { ROW_EXIT_DURATION_MS } from '../../hooks/useHiding';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useIsLargeText } from '../../hooks/useScreenSize';
import { createStylesHook } from '../../hooks/useTheme';
import { getDisplayName, getProfileUrl, isDeletedAccount } from '../../utils/usernames';
import AppText from '../AppText';
import Avatar from '../Avatar';
import IconButton from '../IconButton';

export default function AccountRow({
  username,
  description,
  isMutual,
  isExiting,
  onHide,
  onUnhide,
}) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const openUrl = useOpenUrl();
  const displayName = getDisplayName(username);
  const isDeleted = isDeletedAccount(username);

  // The reset is immediate, because the list recycles this row for another account.
  const exitStyle = useAnimatedStyle(() => ({
    opacity: isExiting ? withTiming(0, { duration: ROW_EXIT_DURATION_MS }) : 1,
  }));

  return (
    <Animated.View testID="account-row" style={[styles.row, exitStyle]}>
      {!isLargeText && <Avatar username={username} />}
      <View accessible style={[styles.text, !isLargeText && styles.besideAvatar]}>
        <View style={styles.nameLine}>
          <AppText
            testID="account-name"
            variant="strong"
            color={isDeleted ? 'mutedText' : 'text'}
            style={styles.name}
          >
            {displayName}
          </AppText>
          {isMutual && (
            <View style={styles.badge}>
              <AppText variant="footnote" color="positive">
                Mutual
              </AppText>
            </View>
          )}
        </View>
        <AppText variant="secondary" color="mutedText">
          {description}
        </AppText>
      </View>
      {!isDeleted && (
        <IconButton
          role="link"
          icon="open-outline"
          label={`Open in Instagram: ${username}`}
          onPress={() => openUrl(getProfileUrl(username))}
        />
      )}
      {onHide && (
        <IconButton
          icon="eye-off-outline"
          label={`Hide ${displayName}`}
          onPress={() => onHide(username)}
        />
      )}
      {onUnhide && (
        <IconButton
          icon="eye-outline"
          color="accentText"
          label={`Unhide ${displayName}`}
          onPress={() => onUnhide(username)}
        />
      )}
    </Animated.View>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: {
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 6,
    paddingVertical: 8,
  },
  text: { flex: 1, gap: 2 },
  besideAvatar: { marginLeft: 12 },
  nameLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  name: { maxWidth: '100%' },
  badge: {
    paddingHorizontal: 7,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
}));
