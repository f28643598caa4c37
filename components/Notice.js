import { View } from 'react-native';
import { CONTROL_RADIUS, TOUCH_TARGET } from '../constants/layout';
import { createStylesHook } from '../hooks/useTheme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** A boxed message with an optional `{ label, onPress }` action. `isWarning` tints it amber. */
export default function Notice({ icon = 'warning-outline', message, action, isWarning }) {
  const styles = useStyles();
  return (
    <View style={[styles.notice, isWarning && styles.warning]}>
      <Icon name={icon} size={18} color={isWarning ? 'warning' : 'accentText'} />
      <View style={styles.content}>
        <AppText variant="secondary">{message}</AppText>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <AppText variant="label" color={isWarning ? 'warning' : 'accentText'}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  notice: {
    flexDirection: 'row',
    gap: 10,
    padding: 12,
    borderRadius: CONTROL_RADIUS,
    backgroundColor: palette.elevatedSurface,
  },
  warning: { backgroundColor: palette.warningSurface },
  content: { flex: 1 },
  action: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    marginTop: -8,
    marginBottom: -12,
  },
}));
