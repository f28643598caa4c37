import { View } from 'react-native';
import { TOUCH_TARGET } from '../constants/layout';
import { createStylesHook } from '../hooks/useTheme';
import AppText from './AppText';
import Touchable from './Touchable';

/** A single choice among `options`, each `{ value, label, accessibilityLabel? }`. */
export default function ChipGroup({ label, options, selectedValue, onSelect }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.accessibilityLabel}
            onPress={() => onSelect(option.value)}
            style={styles.target}
          >
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
              <AppText variant="label" color={isSelected ? 'onAccent' : 'mutedText'}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  target: { maxWidth: '100%', minHeight: TOUCH_TARGET, justifyContent: 'center' },
  chip: {
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: 20,
    borderWidth: 1,
    borderColor: palette.border,
  },
  selectedChip: { borderColor: palette.accent, backgroundColor: palette.accent },
}));
