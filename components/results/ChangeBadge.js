import { View } from 'react-native';
import { createStylesHook } from '../../hooks/useTheme';
import { formatCount } from '../../utils/format';
import { formatImportName, formatShortImportName } from '../../utils/imports';
import AppText from '../AppText';
import Icon from '../Icon';

function describeChange(difference) {
  if (difference === 0) return { color: 'mutedText', text: 'No change', spokenText: 'No change' };
  const text = formatCount(Math.abs(difference));
  return difference < 0
    ? { icon: 'arrow-down', color: 'positive', text, spokenText: `${text} fewer` }
    : { icon: 'arrow-up', color: 'negative', text, spokenText: `${text} more` };
}

/** The change in non-followers since `baselineImport`. */
export default function ChangeBadge({ importRecord, baselineImport }) {
  const styles = useStyles();
  const difference = importRecord.nonFollowerCount - baselineImport.nonFollowerCount;
  const { icon, color, text, spokenText } = describeChange(difference);
  return (
    <View
      accessible
      aria-label={`${spokenText} since ${formatImportName(baselineImport)}`}
      style={styles.badge}
    >
      {icon && <Icon name={icon} size={13} color={color} />}
      <AppText variant="label" color={color} style={styles.text}>
        {text} since {formatShortImportName(baselineImport, importRecord)}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    marginTop: 10,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  text: { flexShrink: 1 },
}));
