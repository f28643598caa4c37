import { useState } from 'react';
import ChipGroup from '../components/ChipGroup';
import AccountList from '../components/lists/AccountList';
import { getHiddenListProps } from '../components/lists/hiddenListProps';
import HiddenSummary from '../components/lists/HiddenSummary';
import { Screen } from '../components/Screen';
import { useStoredData } from '../contexts/StoredDataContext';

/** Every owner's hidden accounts, without the free limit, because un-hiding is always allowed. */
export default function ManageHiddenScreen() {
  const { hiddenCounts, settings } = useStoredData();
  const [preferredOwner, setPreferredOwner] = useState(settings.selectedOwner);
  const owners = hiddenCounts.map((owner) => owner.ownerUsername);
  const ownerUsername = owners.includes(preferredOwner) ? preferredOwner : (owners[0] ?? null);

  const summary = (
    <>
      {owners.length > 1 && (
        <ChipGroup
          label="Account"
          options={owners.map((value) => ({ value, label: value }))}
          selectedValue={ownerUsername}
          onSelect={setPreferredOwner}
        />
      )}
      <HiddenSummary ownerUsername={ownerUsername} />
    </>
  );

  return (
    <Screen>
      <AccountList summary={summary} freeRowLimit={null} {...getHiddenListProps(ownerUsername)} />
    </Screen>
  );
}
