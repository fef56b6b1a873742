import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, TextField } from '@/components/ui';
import { useSchemaForm } from '@/lib/use-schema-form';
import { returnGameSheetCallable } from '@domain/sheet/callables';

const returnFormSchema = returnGameSheetCallable.inputSchema.pick({ note: true });

type Props = { isOpen: boolean; isLoading: boolean; onSubmit(note: string): void; onClose(): void };

/** Stays mounted while closed, so that the note survives another look at the sheet. */
export function ReturnSheet({ isOpen, isLoading, onSubmit, onClose }: Props): ReactElement | null {
  const { t } = useTranslation();
  const form = useSchemaForm(returnFormSchema, { note: '' });
  if (!isOpen) return null;
  return (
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
  );
}
