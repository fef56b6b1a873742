import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';

import { DiscardDraftButton } from './discard-draft';
import { useDraftState, useDraftStore } from '../state-hooks';

type Props = { draftId: string };

export function UnreadableDraftBanner({ draftId }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      tone="danger"
      icon="warning"
      title={t('draft.unreadable.title')}
      message={t('draft.unreadable.message')}
    >
      <DiscardDraftButton draftId={draftId} />
    </Banner>
  );
}

/** Renders nothing while the draft's latest change is on the device's storage. */
export function UnsavedDraftBanner({ draftId }: Props): ReactElement | null {
  const { t } = useTranslation();
  const store = useDraftStore();
  const isUnsaved = useDraftState((state) => state.unsavedDraftIds.includes(draftId));
  if (!isUnsaved) return null;
  return (
    <Banner
      tone="danger"
      icon="warning"
      title={t('draft.unsaved.title')}
      message={t('draft.unsaved.message')}
      onPress={() => store.updateDraft(draftId, (draft) => draft)}
    />
  );
}
