import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormContent, SubmitFooter, Text } from '@/components/ui';

import { ProfileFields } from '../components/profile-fields';
import { SetupFrame } from '../components/setup-frame';
import { useCompleteSignup } from '../hooks/signup-hooks';
import { useProfileForm } from '../profile-form';

type Props = { userId: string; displayName: string; onSaved(): void };

export function ProfileSetupScreen({ userId, displayName, onSaved }: Props): ReactElement {
  const { t } = useTranslation();
  const completeSignup = useCompleteSignup();
  const form = useProfileForm({ displayName });
  const submitForm = form.handleSubmit((values) => completeSignup.mutate(values, { onSuccess: onSaved }));

  return (
    <SetupFrame title={t('account.setup.title')}>
      <FormContent
        footer={
          <SubmitFooter label={t('account.setup.submit')} mutation={completeSignup} onSubmit={submitForm} />
        }
      >
        <Text color="secondary">{t('account.setup.message')}</Text>
        <ProfileFields userId={userId} control={form.control} />
      </FormContent>
    </SetupFrame>
  );
}
