import { View } from 'react-native';
import { useIsShortScreen } from '../../hooks/useScreenSize';
import { createStylesHook } from '../../hooks/useTheme';
import AppText from '../AppText';
import Avatar from '../Avatar';
import Card from '../Card';
import Icon from '../Icon';

function PreviewRow({ username, isFollowingBack, style }) {
  const styles = useStyles();
  const color = isFollowingBack ? 'positive' : 'accentText';
  return (
    <View style={[styles.row, style]}>
      <Avatar username={username} size={36} />
      <View style={styles.text}>
        <AppText variant="strong" allowFontScaling={false}>
          {username}
        </AppText>
        <AppText variant="footnote" color={color} allowFontScaling={false}>
          {isFollowingBack ? 'Follows you back' : 'Doesn’t follow back'}
        </AppText>
      </View>
      <Icon name={isFollowingBack ? 'swap-horizontal' : 'arrow-forward'} color={color} />
    </View>
  );
}

/** An illustration of a result: one account stands out between two that follow back. */
export default function WelcomePreview() {
  const styles = useStyles();
  const frontRow = <PreviewRow username="corner.cafe" style={styles.frontRow} />;
  // A short screen needs the room for the explanation.
  if (useIsShortScreen()) return <View aria-hidden>{frontRow}</View>;
  return (
    <Card hasGlow aria-hidden style={styles.card}>
      <PreviewRow username="your.friend" isFollowingBack style={[styles.backRow, styles.topRow]} />
      {frontRow}
      <PreviewRow username="book.club" isFollowingBack style={[styles.backRow, styles.bottomRow]} />
    </Card>
  );
}

const useStyles = createStylesHook((palette) => ({
  card: { gap: 8, padding: 20, borderRadius: 24 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: 16,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  text: { flex: 1 },
  frontRow: {
    zIndex: 1,
    borderWidth: 1.5,
    borderColor: palette.accent,
    boxShadow: '0 8px 20px rgba(0, 0, 0, 0.18)',
  },
  backRow: { marginHorizontal: 16, opacity: 0.7 },
  topRow: { transform: [{ rotate: '-2deg' }] },
  bottomRow: { transform: [{ rotate: '2deg' }] },
}));
