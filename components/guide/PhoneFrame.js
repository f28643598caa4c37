import { View } from 'react-native';
import { createStylesHook } from '../../hooks/useTheme';
import AppText from '../AppText';
import Card from '../Card';

/** A drawn phone around a guide step. A screen reader reads `description` instead of its parts. */
export default function PhoneFrame({ title, description, children }) {
  const styles = useStyles();
  return (
    <Card hasGlow accessible role="img" aria-label={description} style={styles.card}>
      <View aria-hidden style={styles.phone}>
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
    width: '100%',
    maxWidth: 280,
    height: 312,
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
  island: {
    width: 70,
    height: 16,
    alignSelf: 'center',
    borderRadius: 8,
    backgroundColor: palette.border,
  },
  title: { marginTop: 6, marginBottom: 2 },
}));
