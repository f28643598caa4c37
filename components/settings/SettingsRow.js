import { View } from 'react-native';
import { createStylesHook } from '../../hooks/useTheme';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';

/** `children` is the trailing control. Without `onPress`, only that control is interactive. */
export default function SettingsRow({
  icon,
  label,
  color = 'text',
  hasDivider,
  children,
  ...props
}) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={[styles.row, hasDivider && styles.divider]} {...props}>
      <Icon name={icon} color={color} />
      <AppText color={color} style={styles.label}>
        {label}
      </AppText>
      {children}
    </Container>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  divider: { borderTopWidth: 1, borderTopColor: palette.border },
  label: { flex: 1 },
}));
