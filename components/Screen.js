import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { GAP, SCREEN_MARGIN } from '../constants/layout';
import { createStylesHook } from '../hooks/useTheme';

const EDGES_BELOW_HEADER = ['left', 'right', 'bottom'];
const ALL_EDGES = ['top', ...EDGES_BELOW_HEADER];

/** Keeps content inside the safe area, above a fixed `footer`. */
export function Screen({ hasHeader = true, topBar, footer, children }) {
  const styles = useStyles();
  return (
    <SafeAreaView edges={hasHeader ? EDGES_BELOW_HEADER : ALL_EDGES} style={styles.screen}>
      {topBar}
      <View style={styles.body}>{children}</View>
      {footer && <View style={styles.footer}>{footer}</View>}
    </SafeAreaView>
  );
}

/**
 * A Screen whose content scrolls. `isCentered` centers content that is shorter than the screen,
 * and a new `scrollKey` returns to the top.
 */
export function ScrollScreen({ isCentered, scrollKey, children, ...screenProps }) {
  const styles = useStyles();
  return (
    <Screen {...screenProps}>
      <ScrollView
        key={scrollKey}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, isCentered && styles.centered]}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}

const useStyles = createStylesHook((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  body: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: GAP,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 4,
    paddingBottom: SCREEN_MARGIN,
  },
  centered: { justifyContent: 'center' },
  footer: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingTop: 8, paddingBottom: GAP },
}));
