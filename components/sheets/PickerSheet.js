import { StyleSheet, View } from 'react-native';
import { ROW_HEIGHT } from '../../constants/layout';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';
import Sheet from './Sheet';

/** A single choice among `options`, each `{ value, label, description, leading?, isDisabled? }`. */
export default function PickerSheet({ title, options, selectedValue, onSelect, onClose }) {
  function selectOption(value) {
    onClose();
    onSelect(value);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup">
        {options.map(({ value, label, description, leading, isDisabled }) => (
          <Touchable
            key={value}
            role="radio"
            aria-checked={value === selectedValue}
            aria-label={`${label}, ${description}`}
            disabled={isDisabled}
            onPress={() => selectOption(value)}
            style={styles.option}
          >
            {leading}
            <View style={styles.text}>
              <AppText variant="strong" color={isDisabled ? 'mutedText' : 'text'}>
                {label}
              </AppText>
              <AppText variant="secondary" color="mutedText">
                {description}
              </AppText>
            </View>
            {value === selectedValue && (
              <Icon name="checkmark-circle" size={24} color="accentText" />
            )}
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 8,
  },
  text: { flex: 1, gap: 2 },
});
