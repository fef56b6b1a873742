import { useEffect, useState } from 'react';

import { clearPersistedQueries } from '@/lib/query-persistence';

import { clearLastAccount, readLastAccount, saveLastAccount } from '../api/last-account';
import { type AuthAccount, watchAuthAccount } from '../api/session-api';

const RESTORE_TIMEOUT_MS = 2000;

/** A failed write is repeated at the next launch. */
function updateDeviceStorage(account: AuthAccount | null): void {
  void Promise.allSettled(
    account ? [saveLastAccount(account)] : [clearLastAccount(), clearPersistedQueries()],
  );
}

/**
 * Undefined until the stored sign-in is restored, and null while signed out. Firebase Auth first verifies the
 * stored user over the network, for up to 60 s on a weak connection, so after RESTORE_TIMEOUT_MS the last
 * account is used until it answers.
 */
export function useAuthAccount(): AuthAccount | null | undefined {
  const [account, setAccount] = useState<AuthAccount | null>();
  const [lastAccount, setLastAccount] = useState<AuthAccount>();

  useEffect(() => watchAuthAccount(setAccount), []);

  useEffect(() => {
    if (account !== undefined) updateDeviceStorage(account);
  }, [account]);

  useEffect(() => {
    if (account !== undefined) return undefined;
    const timer = setTimeout(() => readLastAccount().then(setLastAccount), RESTORE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [account]);

  return account === undefined ? lastAccount : account;
}
