import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/ui';
import { EmailField, SubmitFooter } from '@/features/auth';
import { showSuccessToast } from '@/lib/toast';
import { useSchemaForm } from '@/lib/use-schema-form';
import { emailFormSchema } from '@domain/account/schemas';

import { useSetOperatorRole } from '../hooks';

export function GrantOperatorSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const setOperatorRole = useSetOperatorRole(() => {
    showSuccessToast(t('settings.operators.granted'));
    onClose();
  });
  const form = useSchemaForm(emailFormSchema, { email: '' });
  const submitForm = form.handleSubmit(({ email }) => {
    if (!setOperatorRole.isPending) setOperatorRole.mutate({ email, isOperator: true });
  });

  return (
    <BottomSheet
      title={t('settings.operators.add')}
      message={t('settings.operators.grantMessage')}
      onClose={onClose}
    >
      <EmailField
        control={form.control}
        name="email"
        autoComplete="off"
        textContentType="none"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <SubmitFooter label={t('settings.operators.grant')} mutation={setOperatorRole} onSubmit={submitForm} />
    </BottomSheet>
  );
}
