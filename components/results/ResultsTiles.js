import { useHiddenCount } from '../../hooks/useHiddenCount';
import { formatCount } from '../../utils/format';
import AppText from '../AppText';
import CountText from '../CountText';
import Tile from '../Tile';
import TileRow from '../TileRow';
import CompareTile from './CompareTile';

export default function ResultsTiles({ importRecord, baselineImport, canCompare, onOpen }) {
  const { pendingCount, ownerUsername } = importRecord;
  const hiddenCount = useHiddenCount(ownerUsername);
  const isPendingUnreadable = pendingCount === null;

  return (
    <TileRow>
      <Tile
        icon="hourglass-outline"
        title="Pending"
        aria-label={`Pending requests, ${isPendingUnreadable ? 'could not be read' : formatCount(pendingCount)}`}
        onPress={() => onOpen('Pending')}
      >
        {isPendingUnreadable ? (
          <AppText variant="label" color="warning">
            Unreadable
          </AppText>
        ) : (
          <CountText count={pendingCount} />
        )}
      </Tile>
      <Tile
        icon="eye-off-outline"
        title="Hidden"
        aria-label={`Hidden accounts, ${formatCount(hiddenCount)}`}
        onPress={() => onOpen('Hidden')}
      >
        <CountText count={hiddenCount} />
      </Tile>
      <CompareTile
        importRecord={importRecord}
        baselineImport={baselineImport}
        canCompare={canCompare}
        onPress={() => onOpen('Compare')}
      />
    </TileRow>
  );
}
