import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet, SubmitFooter } from '@/components/ui';
import { useSchemaForm } from '@/lib/use-schema-form';
import { jerseyFormSchema } from '@domain/team/schemas';
import type { Membership } from '@domain/team/types';

import { JerseyField } from './jersey-field';
import { useApproveRequest } from '../membership-hooks';

type Props = { request: Membership; onClose(): void };

export function JerseyClashSheet({ request, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const approveRequest = useApproveRequest(request);
  const form = useSchemaForm(jerseyFormSchema, { jersey: '' });
  const submitForm = form.handleSubmit((values) => approveRequest.mutate(values, { onSuccess: onClose }));

  return (
    <FormSheet
      title={t('team.admin.clashTitle', { jersey: request.jersey })}
      message={t('team.admin.clashMessage', { name: request.user.displayName })}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
    >
      <JerseyField control={form.control} name="jersey" member={request} />
      <SubmitFooter label={t('team.admin.approve')} mutation={approveRequest} onSubmit={submitForm} />
    </FormSheet>
  );
}
