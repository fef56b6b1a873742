import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, DiscardGuard, TextField } from '@/components/ui';
import { useSchemaForm } from '@/lib/use-schema-form';
import { returnGameSheetCallable } from '@domain/sheet/callables';

const returnFormSchema = returnGameSheetCallable.inputSchema.pick({ note: true });

type Props = {
  isOpen: boolean;
  isLoading: boolean;
  /** Whether the operator has published or returned the sheet, after which the note needs no guard. */
  isDecided: boolean;
  onSubmit(note: string): void;
  onClose(): void;
};

/** Stays mounted while closed, so that the note survives another look at the sheet. */
export function ReturnSheet({ isOpen, isLoading, isDecided, onSubmit, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(returnFormSchema, { note: '' });
  return (
    <>
      {isOpen && (
        <BottomSheet
          title={t('review.returnSheet.title')}
          message={t('review.returnSheet.message')}
          onClose={onClose}
        >
          <TextField
            multiline
            control={form.control}
            name="note"
            label={t('review.returnSheet.note')}
            placeholder={t('review.returnSheet.placeholder')}
          />
          <Button
            label={t('review.returnSheet.confirm')}
            isLoading={isLoading}
            onPress={form.handleSubmit(({ note }) => onSubmit(note))}
          />
        </BottomSheet>
      )}
      <DiscardGuard hasUnsavedChanges={form.formState.isDirty && !isDecided} />
    </>
  );
}
