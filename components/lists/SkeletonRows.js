import { StyleSheet, View } from 'react-native';
import { ROW_HEIGHT } from '../../constants/layout';
import Skeleton from '../Skeleton';

const NAME_WIDTHS = [120, 90, 140, 104];

export default function SkeletonRows({ rowCount }) {
  return NAME_WIDTHS.slice(0, rowCount).map((nameWidth, index) => (
    <View key={nameWidth} style={[styles.row, { opacity: 1 - index * 0.22 }]}>
      <Skeleton width={40} height={40} radius={20} />
      <View style={styles.lines}>
        <Skeleton width={nameWidth} height={12} />
        <Skeleton width={150} height={9} />
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  row: { height: ROW_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: 12 },
  lines: { gap: 8 },
});
