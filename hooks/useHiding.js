import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { FREE_HIDDEN_LIMIT } from '../constants/premium';
import { useEntitlement } from '../contexts/EntitlementContext';
import { useServices } from '../contexts/ServicesContext';
import { useStoredData } from '../contexts/StoredDataContext';
import { useSetToast } from '../contexts/ToastContext';
import { hideAccount, unhideAccount } from '../database/hiddenAccounts';
import { sleep } from '../utils/sleep';
import { getDisplayName } from '../utils/usernames';
import { useOpenPaywall } from './useOpenPaywall';
import { useReportFailure } from './useReportFailure';

export const ROW_EXIT_DURATION_MS = 140;

/** Hides and un-hides accounts of one owner. `exitingUsername` is the row that is animating out. */
export function useHiding(ownerUsername) {
  const { database, haptics } = useServices();
  const { isPremium } = useEntitlement();
  const { reloadStoredData } = useStoredData();
  const queryClient = useQueryClient();
  const setToast = useSetToast();
  const openPaywall = useOpenPaywall();
  const reportFailure = useReportFailure();
  const isMotionReduced = useReducedMotion();
  const [exitingUsername, setExitingUsername] = useState(null);

  async function refreshScreens() {
    const visibleUpdates = [
      reloadStoredData(),
      queryClient.invalidateQueries({ queryKey: ['accounts'] }),
    ];
    queryClient.invalidateQueries({ queryKey: ['comparisonCounts'] });
    await Promise.all(visibleUpdates);
  }

  async function removeRow(username) {
    haptics.playImpact();
    setExitingUsername(username);
    if (!isMotionReduced) await sleep(ROW_EXIT_DURATION_MS);
    await refreshScreens();
    setExitingUsername((current) => (current === username ? null : current));
  }

  async function undoHide(username) {
    await unhideAccount(database, { ownerUsername, username });
    await refreshScreens();
  }

  async function hideRow(username) {
    const isHidden = await hideAccount(database, {
      ownerUsername,
      username,
      hiddenAt: new Date().toISOString(),
      limit: isPremium ? null : FREE_HIDDEN_LIMIT,
    });
    if (!isHidden) {
      openPaywall(`Hide more than ${FREE_HIDDEN_LIMIT} accounts.`);
      return;
    }
    await removeRow(username);
    setToast({
      message: `${getDisplayName(username)} is hidden`,
      action: { label: 'Undo', onPress: () => reportFailure(undoHide(username)) },
    });
  }

  async function unhideRow(username) {
    await unhideAccount(database, { ownerUsername, username });
    await removeRow(username);
    setToast({ message: `${getDisplayName(username)} is no longer hidden` });
  }

  return {
    exitingUsername,
    hideAccount: (username) => reportFailure(hideRow(username)),
    unhideAccount: (username) => reportFailure(unhideRow(username)),
  };
}
