import { StyleSheet, View } from 'react-native';
import { CONTROL_RADIUS } from '../constants/layout';
import AppText from './AppText';
import Card from './Card';
import Icon from './Icon';
import { useTileFlex } from './TileRow';

/** A small card with an icon and a title above its value. */
export default function Tile({ icon, title, flex, children, ...props }) {
  const tileFlex = useTileFlex(flex);
  return (
    <Card accessible style={[styles.tile, tileFlex]} {...props}>
      <View style={styles.titleRow}>
        <Icon name={icon} size={14} />
        <AppText variant="secondary" color="mutedText" style={styles.title}>
          {title}
        </AppText>
      </View>
      <View style={styles.value}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { gap: 3, padding: 11, paddingRight: 4, borderRadius: CONTROL_RADIUS },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  title: { flexShrink: 1 },
  value: {
    minHeight: 25,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 5,
  },
});
