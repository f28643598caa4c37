import { ActivityIndicator, StyleSheet } from 'react-native';
import { BUTTON_HEIGHT, CONTROL_RADIUS, TOUCH_TARGET } from '../constants/layout';
import { usePalette } from '../hooks/useTheme';
import AppText from './AppText';
import Touchable from './Touchable';

const VARIANT_COLORS = {
  primary: { fill: 'accent', text: 'onAccent' },
  secondary: { fill: 'elevatedSurface', text: 'text' },
  premium: { fill: 'premium', text: 'onDarkFill' },
  destructive: { fill: 'destructive', text: 'onDarkFill' },
  plain: { fill: null, text: 'text' },
};

export default function Button({ label, variant = 'primary', isBusy, isDisabled, onPress, style }) {
  const palette = usePalette();
  const { fill, text } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        fill ? { backgroundColor: palette[fill] } : styles.plain,
        variant === 'secondary' && { borderWidth: 1, borderColor: palette.border },
        isDisabled && !isBusy && styles.disabled,
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={palette[text]} />
      ) : (
        <AppText variant="strong" color={text} isCentered>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: CONTROL_RADIUS,
  },
  plain: { minHeight: TOUCH_TARGET },
  disabled: { opacity: 0.45 },
});
