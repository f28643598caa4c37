import { useComparisonCounts } from '../../hooks/useImportQueries';
import { useIsNarrowScreen } from '../../hooks/useScreenSize';
import { formatCompactCount, formatCount, formatQuantity } from '../../utils/format';
import AppText from '../AppText';
import Skeleton from '../Skeleton';
import Tile from '../Tile';

const TILE_PROPS = { icon: 'swap-horizontal-outline', title: 'Compare', flex: 1.15 };

function PlainCompareTile({ onPress }) {
  return (
    <Tile {...TILE_PROPS} aria-label="Compare" onPress={onPress}>
      <AppText variant="label" color="accentText">
        See changes
      </AppText>
    </Tile>
  );
}

function FollowerChangeTile({ importRecord, baselineImport, onPress }) {
  const { data: counts, isError } = useComparisonCounts(baselineImport, importRecord);
  const variant = useIsNarrowScreen() ? 'heading' : 'value';
  if (isError) return <PlainCompareTile onPress={onPress} />;
  if (!counts) {
    return (
      <Tile {...TILE_PROPS} aria-label="Compare" onPress={onPress}>
        <Skeleton width={60} height={16} />
      </Tile>
    );
  }

  const gained = formatQuantity(counts.newFollowers, 'new follower');
  const label = `Compare, ${gained}, ${formatCount(counts.lostFollowers)} lost`;
  return (
    <Tile {...TILE_PROPS} aria-label={label} onPress={onPress}>
      <AppText variant={variant} color={counts.newFollowers > 0 ? 'positive' : 'mutedText'}>
        +{formatCompactCount(counts.newFollowers)}
      </AppText>
      <AppText variant={variant} color={counts.lostFollowers > 0 ? 'negative' : 'mutedText'}>
        −{formatCompactCount(counts.lostFollowers)}
      </AppText>
    </Tile>
  );
}

/** Shows followers gained and lost since `baselineImport`, when there is one to trust. */
export default function CompareTile({ canCompare, ...props }) {
  if (!canCompare) {
    return (
      <Tile {...TILE_PROPS} aria-label="Compare, needs 2 imports" disabled onPress={props.onPress}>
        <AppText variant="footnote" color="mutedText">
          Needs 2 imports
        </AppText>
      </Tile>
    );
  }
  return props.baselineImport ? <FollowerChangeTile {...props} /> : <PlainCompareTile {...props} />;
}
