import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet, SubmitFooter } from '@/components/ui';
import { EmailField } from '@/features/auth';
import { showSuccessToast } from '@/lib/toast';
import { useCallable } from '@/lib/use-callable';
import { useSchemaForm } from '@/lib/use-schema-form';
import { setOperatorRoleCallable } from '@domain/account/callables';
import { emailFormSchema } from '@domain/account/schemas';

export function GrantOperatorSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const setOperatorRole = useCallable(setOperatorRoleCallable, {
    onSuccess: handleSuccess,
    meta: { isErrorShownInline: true },
  });
  const form = useSchemaForm(emailFormSchema, { email: '' });
  const submitForm = form.handleSubmit(({ email }) => {
    if (!setOperatorRole.isPending) setOperatorRole.mutate({ email, isOperator: true });
  });

  function handleSuccess(): void {
    showSuccessToast(t('settings.operators.granted'));
    onClose();
  }

  return (
    <FormSheet
      title={t('settings.operators.add')}
      message={t('settings.operators.grantMessage')}
      hasUnsavedChanges={form.formState.isDirty}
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
    </FormSheet>
  );
}
