import { useNavigation } from '@react-navigation/native';
import { useStoredData } from '../../contexts/StoredDataContext';
import { describeFollowedAccount } from '../../utils/accountDescriptions';
import {
  formatFootnote,
  getImportSource,
  getOwnerImports,
  getPreviousImport,
} from '../../utils/imports';
import AdSlot from '../ads/AdSlot';
import DateRangeNotice from '../DateRangeNotice';
import Footnote from '../Footnote';
import HiddenIllustration from '../illustrations/HiddenIllustration';
import MutualIllustration from '../illustrations/MutualIllustration';
import AccountList from '../lists/AccountList';
import { NO_FOLLOWING_STATE } from '../lists/noFollowingState';
import { Screen } from '../Screen';
import EarliestFollowerTile from './EarliestFollowerTile';
import HeroCard from './HeroCard';
import OlderImportNotice from './OlderImportNotice';
import ResultsTiles from './ResultsTiles';
import Shortcuts from './Shortcuts';

function getEmptyState({ followingCount, hiddenNonFollowerCount }) {
  if (followingCount === 0) return NO_FOLLOWING_STATE;
  if (hiddenNonFollowerCount > 0) {
    return {
      illustration: HiddenIllustration,
      title: 'No one left to show',
      message: 'Everyone who doesn’t follow you back is hidden.',
    };
  }
  return {
    illustration: MutualIllustration,
    title: 'Everyone follows you back',
    message: 'Every account you follow in this file follows you too.',
  };
}

/** The Results of one import. With a `topBar` it is the home screen and has no native header. */
export default function ResultsView({ importRecord, topBar }) {
  const navigation = useNavigation();
  const { imports } = useStoredData();
  const ownerImports = getOwnerImports(imports, importRecord.ownerUsername);
  const previousImport = getPreviousImport(imports, importRecord);
  const hasChangeFigures =
    previousImport && !previousImport.hasLimitedDateRange && !importRecord.hasLimitedDateRange;
  const baselineImport = hasChangeFigures ? previousImport : undefined;
  const openScreen = (name) => navigation.navigate(name, { importId: importRecord.id });

  const summary = (
    <>
      {ownerImports[0].id !== importRecord.id && <OlderImportNotice importRecord={importRecord} />}
      <DateRangeNotice imports={[importRecord]} />
      <HeroCard importRecord={importRecord} baselineImport={baselineImport} onOpen={openScreen} />
      <ResultsTiles
        importRecord={importRecord}
        baselineImport={baselineImport}
        canCompare={ownerImports.length > 1}
        onOpen={openScreen}
      />
      <EarliestFollowerTile importRecord={importRecord} onOpen={openScreen} />
      <Shortcuts onOpen={openScreen} />
    </>
  );

  return (
    <Screen
      hasHeader={!topBar}
      topBar={topBar}
      footer={
        <>
          <Footnote>{formatFootnote(importRecord)}</Footnote>
          <AdSlot />
        </>
      }
    >
      <AccountList
        key={importRecord.id}
        source={getImportSource('nonFollowers', importRecord)}
        summary={summary}
        title="Not following back"
        describeAccount={describeFollowedAccount}
        emptyState={getEmptyState(importRecord)}
        rowAction="hide"
      />
    </Screen>
  );
}
