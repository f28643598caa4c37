import { View } from 'react-native';
import { createStylesHook } from '../../hooks/useTheme';

export default function PageDots({ pageCount, pageIndex }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {Array.from({ length: pageCount }, (_, index) => (
        <View key={index} style={[styles.dot, index === pageIndex && styles.currentDot]} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: { flexDirection: 'row', justifyContent: 'center', gap: 6, marginBottom: 8 },
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: palette.border },
  currentDot: { width: 24, backgroundColor: palette.accent },
}));
