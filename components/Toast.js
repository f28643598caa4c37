import { useEffect } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTROL_RADIUS, GAP, SCREEN_MARGIN, TOUCH_TARGET } from '../constants/layout';
import { useSetToast, useToast } from '../contexts/ToastContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { createStylesHook } from '../hooks/useTheme';
import AppText from './AppText';
import Touchable from './Touchable';

const VISIBLE_DURATION_MS = 6000;

export default function Toast() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToast();
  const setToast = useSetToast();
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return undefined;
    // The keyboard would cover the toast and its action.
    Keyboard.dismiss();
    const timer = setTimeout(() => setToast(null), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, setToast]);

  if (!toast) return null;

  function runAction() {
    setToast(null);
    toast.action.onPress();
  }

  return (
    <View role="alert" style={[styles.toast, { bottom: insets.bottom + GAP }]}>
      <AppText variant="shortcut" color="background" style={styles.message}>
        {toast.message}
      </AppText>
      {toast.action && (
        <Touchable onPress={runAction} style={styles.action}>
          <AppText variant="strong" color="inverseAccentText">
            {toast.action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  toast: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: CONTROL_RADIUS,
    backgroundColor: palette.text,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.25)',
  },
  message: { flex: 1, paddingHorizontal: 16, paddingVertical: 12 },
  action: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: 16 },
}));
