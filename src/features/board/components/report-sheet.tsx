import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ChoiceField, FormSheet, TextField } from '@/components/ui';
import { useSchemaForm } from '@/lib/use-schema-form';
import { reportFormSchema } from '@domain/board/schemas';
import { type ContentTarget, REPORT_REASONS } from '@domain/board/types';

import { useCreateReport } from '../hooks/safety';

type Props = { target: ContentTarget; onClose(): void };

export function ReportSheet({ target, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const reportCreation = useCreateReport(target);
  const form = useSchemaForm(reportFormSchema, { detail: '' });

  return (
    <FormSheet
      title={t('board.report.title')}
      message={t('board.report.message')}
      hasUnsavedChanges={form.formState.dirtyFields.detail === true}
      onClose={onClose}
    >
      <ChoiceField
        control={form.control}
        name="reason"
        label={t('board.report.reason')}
        options={REPORT_REASONS.map((value) => ({ value, label: t(`board.report.reasons.${value}`) }))}
      />
      <TextField
        control={form.control}
        name="detail"
        label={t('board.report.detail')}
        isOptional
        multiline
        minHeight={80}
      />
      <Button
        label={t('board.report.submit')}
        isLoading={reportCreation.isPending}
        onPress={form.handleSubmit((values) => reportCreation.mutate(values, { onSuccess: onClose }))}
      />
    </FormSheet>
  );
}
