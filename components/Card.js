import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { CARD_RADIUS } from '../constants/layout';
import { createStylesHook, usePalette } from '../hooks/useTheme';
import Touchable from './Touchable';

/** A bordered surface, pressable when it has `onPress`. `hasGlow` marks a screen's lead card. */
export default function Card({ hasGlow, style, children, ...props }) {
  const styles = useStyles();
  const palette = usePalette();
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={[styles.card, style]} {...props}>
      {hasGlow && (
        <LinearGradient
          colors={[palette.accentGlow, palette.card]}
          start={{ x: 0.1, y: 0 }}
          end={{ x: 0.45, y: 0.8 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </Container>
  );
}

const useStyles = createStylesHook((palette) => ({
  card: {
    padding: 16,
    borderRadius: CARD_RADIUS,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
    overflow: 'hidden',
  },
}));
