import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormContent, SubmitFooter, Wordmark } from '@/components/ui';
import { useSchemaForm } from '@/lib/use-schema-form';
import { consentSchema } from '@domain/account/schemas';

import { ConsentField } from '../components/consent-field';
import { FormIntroduction } from '../components/form-introduction';
import { SetupFrame } from '../components/setup-frame';
import { useRecordConsent } from '../hooks/signup-hooks';

/** Asks again when a signup was interrupted before its consent was stored. */
export function ConsentScreen({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const recordConsent = useRecordConsent();
  const form = useSchemaForm(consentSchema, { consentItems: [] });
  const submitForm = form.handleSubmit(() => recordConsent.mutate());

  return (
    <SetupFrame title={<Wordmark />}>
      <FormContent
        footer={
          <SubmitFooter label={t('account.consent.submit')} mutation={recordConsent} onSubmit={submitForm} />
        }
      >
        <FormIntroduction
          icon="person-add"
          title={t('account.consent.resumeTitle')}
          message={t('account.consent.resumeMessage', { email })}
        />
        <ConsentField control={form.control} name="consentItems" />
      </FormContent>
    </SetupFrame>
  );
}
