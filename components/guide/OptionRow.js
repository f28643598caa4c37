import { View } from 'react-native';
import { CONTROL_RADIUS } from '../../constants/layout';
import { createStylesHook } from '../../hooks/useTheme';
import AppText from '../AppText';
import Icon from '../Icon';

/** A drawn row of Instagram's export form. `isHighlighted` marks what the user must choose. */
export default function OptionRow({ label, value, leadingIcon, trailingIcon, isHighlighted }) {
  const styles = useStyles();
  const iconColor = isHighlighted ? 'accentText' : 'mutedText';
  return (
    <View style={[styles.row, isHighlighted && styles.highlighted]}>
      {leadingIcon && <Icon name={leadingIcon} size={18} color={iconColor} />}
      <View style={styles.text}>
        {label && (
          <AppText variant="footnote" color="mutedText" allowFontScaling={false}>
            {label}
          </AppText>
        )}
        <AppText variant={label ? 'strong' : 'label'} allowFontScaling={false}>
          {value}
        </AppText>
      </View>
      <Icon name={trailingIcon} size={20} color={iconColor} />
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 8,
    borderRadius: CONTROL_RADIUS,
    borderWidth: 1.5,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  highlighted: { borderColor: palette.accent },
  text: { flex: 1, paddingVertical: 2 },
}));
