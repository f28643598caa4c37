import { getHiddenListProps } from '../components/lists/hiddenListProps';
import HiddenSummary from '../components/lists/HiddenSummary';
import ImportListScreen from '../components/lists/ImportListScreen';

export default function HiddenScreen({ importRecord }) {
  const { ownerUsername } = importRecord;
  return (
    <ImportListScreen
      importRecord={importRecord}
      summary={<HiddenSummary ownerUsername={ownerUsername} />}
      {...getHiddenListProps(ownerUsername)}
    />
  );
}
