import { View } from 'react-native';
import { CONTROL_RADIUS, GAP } from '../../constants/layout';
import { createStylesHook } from '../../hooks/useTheme';
import { formatCount } from '../../utils/format';
import AppText from '../AppText';
import Card from '../Card';
import CountText from '../CountText';
import Icon from '../Icon';
import Skeleton from '../Skeleton';
import TileRow, { useTileFlex } from '../TileRow';
import { CHANGE_SETS } from './changeSets';

const TILE_ROWS = [
  ['newFollowers', 'lostFollowers'],
  ['unfollowedByYou', 'followedBack'],
];

function ChangeTile({ setName, count, isSelected, onSelect }) {
  const styles = useStyles();
  const tileFlex = useTileFlex();
  const { title, icon, color } = CHANGE_SETS[setName];
  const isLoading = count === undefined;
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      aria-label={isLoading ? title : `${title}, ${formatCount(count)}`}
      onPress={() => onSelect(setName)}
      style={[styles.tile, tileFlex, isSelected && styles.selectedTile]}
    >
      <View style={styles.countLine}>
        {isLoading ? (
          <Skeleton width={48} height={22} />
        ) : (
          <CountText count={count} variant="title" color={color} style={styles.count} />
        )}
        <Icon name={icon} color={color} />
      </View>
      <AppText variant="secondary" color="mutedText">
        {title}
      </AppText>
    </Card>
  );
}

/** The four counts; each selects its list. `counts` is undefined while it loads. */
export default function ChangeTiles({ counts, selectedSetName, onSelect }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Changes" style={styles.grid}>
      {TILE_ROWS.map((setNames) => (
        <TileRow key={setNames[0]}>
          {setNames.map((setName) => (
            <ChangeTile
              key={setName}
              setName={setName}
              count={counts?.[setName]}
              isSelected={setName === selectedSetName}
              onSelect={onSelect}
            />
          ))}
        </TileRow>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  grid: { gap: GAP },
  tile: { gap: 2, padding: 12, borderRadius: CONTROL_RADIUS },
  selectedTile: { padding: 11, borderWidth: 2, borderColor: palette.accent },
  countLine: {
    minHeight: 30,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  count: { flexShrink: 1 },
}));
