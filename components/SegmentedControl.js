import { View } from 'react-native';
import { CONTROL_RADIUS, TOUCH_TARGET } from '../constants/layout';
import { createStylesHook } from '../hooks/useTheme';
import AppText from './AppText';
import Touchable from './Touchable';

/** A single choice among `options`, each `{ value, label }`, at equal widths. */
export default function SegmentedControl({ label, options, selectedValue, onSelect }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(({ value, label: optionLabel }) => (
        <Touchable
          key={value}
          role="radio"
          aria-checked={value === selectedValue}
          onPress={() => onSelect(value)}
          style={[styles.segment, value === selectedValue && styles.selectedSegment]}
        >
          <AppText
            variant="label"
            color={value === selectedValue ? 'onAccent' : 'mutedText'}
            isCentered
          >
            {optionLabel}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  track: {
    flexDirection: 'row',
    borderRadius: CONTROL_RADIUS,
    backgroundColor: palette.elevatedSurface,
  },
  // The inset is a border, so that it is part of the touch target.
  segment: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    borderRadius: CONTROL_RADIUS,
    borderWidth: 4,
    borderColor: palette.elevatedSurface,
  },
  selectedSegment: { backgroundColor: palette.accent },
}));
