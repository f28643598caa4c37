import { View } from 'react-native';
import { TOUCH_TARGET } from '../constants/layout';
import { useIsLargeText } from '../hooks/useScreenSize';
import { createStylesHook } from '../hooks/useTheme';
import { formatCount } from '../utils/format';
import AppText from './AppText';
import CountText from './CountText';
import TileRow, { useTileFlex } from './TileRow';
import Touchable from './Touchable';

/** The counts at the foot of a card. `stats` is `[{ label, count, color?, onPress? }]`. */
export default function StatRow({ stats }) {
  const styles = useStyles();
  const tileFlex = useTileFlex();
  const isStacked = useIsLargeText();

  return (
    <TileRow gap={0} style={styles.row}>
      {stats.map(({ label, count, color, onPress }, index) => {
        const Container = onPress ? Touchable : View;
        const pressProps = onPress && { onPress, 'aria-label': `${label}, ${formatCount(count)}` };
        const hasDivider = index > 0 && !isStacked;
        return (
          <Container
            key={label}
            style={[styles.stat, tileFlex, hasDivider && styles.divider]}
            {...pressProps}
          >
            <CountText count={count} color={color} />
            <AppText variant="footnote" color="mutedText" isCentered>
              {label}
            </AppText>
          </Container>
        );
      })}
    </TileRow>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: { marginTop: 12, paddingTop: 10, borderTopWidth: 1, borderTopColor: palette.border },
  stat: { minHeight: TOUCH_TARGET, alignItems: 'center', paddingTop: 1 },
  divider: { borderLeftWidth: 1, borderLeftColor: palette.border },
}));
