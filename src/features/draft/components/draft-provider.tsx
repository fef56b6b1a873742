import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';

import { isSignedInAs, useSession } from '@/features/auth';
import { useOwnTeamIds } from '@/features/membership';
import { i18n } from '@/i18n';
import { showErrorToast, showSuccessToast } from '@/lib/toast';
import { useServices } from '@/services/services';

import { createAccountDraftStore } from '../account-drafts';
import { submitSheet, writeSheet } from '../api';
import { startDraftQueue } from '../draft-queue';
import type { SendResult } from '../send-draft';
import { usePrefetchEditorData } from '../staff-game-hooks';
import { DraftStoreContext } from '../state-hooks';

function showSendResult(result: SendResult): void {
  if (result.status === 'sent') showSuccessToast(i18n.t('draft.sent'));
  if (result.status === 'refused') showErrorToast(result.error);
}

function EditorDataPrefetcher({ staffTeamIds }: { staffTeamIds: string[] }): null {
  usePrefetchEditorData(staffTeamIds);
  return null;
}

/** Holds the signed-in account's drafts, and sends the queued ones whichever screen is open. */
export function DraftProvider({ children }: { children: ReactNode }): ReactElement {
  const { userId } = useSession();
  const { fileStore, mediaStore } = useServices();
  const { staffTeamIds } = useOwnTeamIds();
  const store = useMemo(() => createAccountDraftStore(userId, fileStore), [userId, fileStore]);

  useEffect(() => {
    void store.load();
    return startDraftQueue({
      userId,
      store,
      fileStore,
      mediaStore,
      writeSheet,
      submitSheet,
      isOwnerSignedIn: () => isSignedInAs(userId),
      onResult: showSendResult,
    });
  }, [userId, store, fileStore, mediaStore]);

  return (
    <DraftStoreContext value={store}>
      {staffTeamIds.length > 0 && <EditorDataPrefetcher staffTeamIds={staffTeamIds} />}
      {children}
    </DraftStoreContext>
  );
}
