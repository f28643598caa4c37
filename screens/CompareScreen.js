import { CHANGE_SETS } from '../components/compare/changeSets';
import ChangeTiles from '../components/compare/ChangeTiles';
import ImportPickers from '../components/compare/ImportPickers';
import DateRangeNotice from '../components/DateRangeNotice';
import EmptyState from '../components/EmptyState';
import Footnote from '../components/Footnote';
import NoChangeIllustration from '../components/illustrations/NoChangeIllustration';
import PeopleIllustration from '../components/illustrations/PeopleIllustration';
import AccountList from '../components/lists/AccountList';
import LoadFailure from '../components/LoadFailure';
import Notice from '../components/Notice';
import { Screen, ScrollScreen } from '../components/Screen';
import { useComparison } from '../hooks/useComparison';
import { formatQuantity } from '../utils/format';
import { formatFootnote } from '../utils/imports';

function describeRenames(renameCount) {
  const subject = formatQuantity(
    renameCount,
    'change looks like a renamed account',
    'changes look like renamed accounts',
  );
  return `${subject}. A new username counts as one account leaving and one arriving.`;
}

export default function CompareScreen({ importRecord }) {
  const comparison = useComparison(importRecord);
  const { earlierImport, laterImport, renameCount } = comparison;
  const { title, subtitle, emptyTitle, emptyMessage } = CHANGE_SETS[comparison.setName];
  const footer = <Footnote>{formatFootnote(laterImport)}</Footnote>;

  const pickers = (
    <>
      <ImportPickers
        ownerImports={comparison.ownerImports}
        earlierImport={earlierImport}
        laterImport={laterImport}
        onSelectPair={comparison.selectPair}
      />
      <DateRangeNotice imports={[earlierImport, laterImport]} />
    </>
  );

  if (comparison.hasFailed || comparison.hasNoChanges) {
    return (
      <ScrollScreen footer={footer}>
        {pickers}
        {comparison.hasFailed ? (
          <LoadFailure onRetry={comparison.reload} />
        ) : (
          <EmptyState
            illustration={NoChangeIllustration}
            isStandalone
            title="No follower changes"
            message="You gained no followers, lost none and unfollowed no one between these two files."
          />
        )}
      </ScrollScreen>
    );
  }

  const summary = (
    <>
      {pickers}
      <ChangeTiles
        counts={comparison.counts}
        selectedSetName={comparison.setName}
        onSelect={comparison.selectSet}
      />
      {renameCount > 0 && <Notice icon="at-outline" message={describeRenames(renameCount)} />}
    </>
  );

  return (
    <Screen footer={footer}>
      <AccountList
        source={comparison.source}
        summary={summary}
        title={title}
        subtitle={subtitle}
        freeRowLimit={0}
        describeAccount={comparison.describeAccount}
        emptyState={{ illustration: PeopleIllustration, title: emptyTitle, message: emptyMessage }}
      />
    </Screen>
  );
}
