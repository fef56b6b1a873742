import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet } from '@/components/ui';
import { showSuccessToast } from '@/lib/toast';
import { useDisclosure } from '@/lib/use-disclosure';

import { useDiscardDraft } from '../action-hooks';

type SheetProps = { draftId: string; onDiscarded?(): void; onClose(): void };

export function DiscardDraftSheet({ draftId, onDiscarded, onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const discardDraft = useDiscardDraft(() => {
    showSuccessToast(t('draft.discard.success'));
    onClose();
    onDiscarded?.();
  });
  return (
    <ConfirmSheet
      isDestructive
      title={t('draft.discard.title')}
      message={t('draft.discard.message')}
      confirmLabel={t('draft.discard.confirm')}
      isLoading={discardDraft.isPending}
      onConfirm={() => discardDraft.mutate(draftId)}
      onClose={onClose}
    />
  );
}

type ButtonProps = Omit<SheetProps, 'onClose'> & { label?: string };

export function DiscardDraftButton({ label, ...sheetProps }: ButtonProps): ReactElement {
  const { t } = useTranslation();
  const confirmation = useDisclosure();
  return (
    <>
      <Button
        variant="secondary"
        size="compact"
        className="grow"
        label={label ?? t('draft.discard.open')}
        onPress={confirmation.open}
      />
      {confirmation.isOpen && <DiscardDraftSheet {...sheetProps} onClose={confirmation.close} />}
    </>
  );
}
