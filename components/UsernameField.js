import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { CONTROL_RADIUS, TOUCH_TARGET } from '../constants/layout';
import { DEFAULT_MAX_FONT_SCALE, FONT_FAMILY } from '../constants/typography';
import { createStylesHook, usePalette } from '../hooks/useTheme';
import Icon from './Icon';

/** A text field that the keyboard neither capitalizes nor corrects. */
export default function UsernameField({ icon, isInvalid, onFocus, style, ...inputProps }) {
  const styles = useStyles();
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus() {
    setIsFocused(true);
    onFocus?.();
  }

  return (
    <View style={[styles.field, isFocused && styles.focused, isInvalid && styles.invalid, style]}>
      <Icon name={icon} size={18} />
      <TextInput
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        maxFontSizeMultiplier={DEFAULT_MAX_FONT_SCALE}
        placeholderTextColor={palette.mutedText}
        onFocus={handleFocus}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
        {...inputProps}
      />
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    borderRadius: CONTROL_RADIUS,
    borderWidth: 1,
    borderColor: palette.elevatedSurface,
    backgroundColor: palette.elevatedSurface,
  },
  focused: { borderColor: palette.accentText },
  invalid: { borderColor: palette.negative },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    fontFamily: FONT_FAMILY.regular,
    fontSize: 16,
    color: palette.text,
  },
}));
