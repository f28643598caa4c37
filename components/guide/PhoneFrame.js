import { View } from 'react-native';
import { useIsShortScreen } from '../../hooks/useScreenSize';
import { createStylesHook } from '../../hooks/useTheme';
import AppText from '../AppText';
import Card from '../Card';

const PHONE_HEIGHT = 312;
const SHORT_SCREEN_SCALE = 0.68;

/** A drawn phone around a guide step. A screen reader reads `description` instead of its parts. */
export default function PhoneFrame({ title, description, children }) {
  const styles = useStyles();
  const isShortScreen = useIsShortScreen();
  return (
    <Card hasGlow accessible role="img" aria-label={description} style={styles.card}>
      <View aria-hidden style={[styles.phone, isShortScreen && styles.smallPhone]}>
        <View style={styles.island} />
        <AppText variant="label" isCentered allowFontScaling={false} style={styles.title}>
          {title}
        </AppText>
        {children}
      </View>
    </Card>
  );
}

const useStyles = createStylesHook((palette) => ({
  card: { alignItems: 'center', paddingTop: 24, paddingBottom: 0, borderRadius: 24 },
  phone: {
    width: 280,
    height: PHONE_HEIGHT,
    gap: 8,
    paddingHorizontal: 12,
    paddingTop: 12,
    borderTopLeftRadius: 36,
    borderTopRightRadius: 36,
    borderWidth: 5,
    borderBottomWidth: 0,
    borderColor: palette.border,
    backgroundColor: palette.background,
  },
  // A transform does not change layout, so the margin gives back the height that it saves.
  smallPhone: {
    marginTop: -PHONE_HEIGHT * (1 - SHORT_SCREEN_SCALE) - 12,
    transformOrigin: 'bottom',
    transform: [{ scale: SHORT_SCREEN_SCALE }],
  },
  island: {
    width: 70,
    height: 16,
    alignSelf: 'center',
    borderRadius: 8,
    backgroundColor: palette.border,
  },
  title: { marginTop: 6, marginBottom: 2 },
}));
