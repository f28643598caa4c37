import { formatFootnote } from '../../utils/imports';
import DateRangeNotice from '../DateRangeNotice';
import Footnote from '../Footnote';
import { Screen } from '../Screen';
import AccountList from './AccountList';

/** An AccountList of one import, with that import's date-range notice and footnote. */
export default function ImportListScreen({ importRecord, summary, ...listProps }) {
  return (
    <Screen footer={<Footnote>{formatFootnote(importRecord)}</Footnote>}>
      <AccountList
        summary={
          <>
            <DateRangeNotice imports={[importRecord]} />
            {summary}
          </>
        }
        {...listProps}
      />
    </Screen>
  );
}
