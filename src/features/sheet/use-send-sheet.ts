import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getDraftId, useEventEntries, usePublishDraft } from '@/features/draft';
import { getReasonText } from '@/lib/errors';
import { useIsOnline } from '@/lib/network';
import { showSuccessToast } from '@/lib/toast';

import { useEditor } from './editor-context';

/** What must be fixed before the sheet can be sent, in the user's words. */
export function useBlockingMessages(): string[] {
  const { t } = useTranslation();
  const { draft, issues } = useEditor();
  const unfinishedEntries = useEventEntries(getDraftId(draft));
  const messages = issues.map(getReasonText);
  if (unfinishedEntries.length > 0) messages.unshift(t('sheet.summary.unfinishedEntry'));
  if (draft.photos.length === 0 && !draft.isOperatorEdit) messages.unshift(t('sheet.summary.photoRequired'));
  return messages;
}

/** Queues a staff draft or publishes an operator's, and then leaves the editor. */
export function useSendSheet(): { sendSheet(): void; isPending: boolean } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { draft, actions } = useEditor();

  function closeEditor(message?: string): void {
    if (message) showSuccessToast(message);
    if (navigation.isFocused()) navigation.goBack();
  }

  const publishDraft = usePublishDraft(() => closeEditor(t('sheet.summary.published')));

  function sendSheet(): void {
    if (draft.isOperatorEdit) {
      publishDraft.mutate(actions.saveDraft());
      return;
    }
    actions.enqueue();
    // Online, the queue reports success once the sheet has arrived.
    closeEditor(isOnline ? undefined : t('sheet.summary.queued'));
  }

  return { sendSheet, isPending: publishDraft.isPending };
}
