import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, SubmitFooter } from '@/components/ui';
import { useSchemaForm } from '@/lib/use-schema-form';
import { credentialsSchema } from '@domain/account/schemas';

import { CurrentPasswordField, EmailField } from './credential-fields';
import { useSignIn } from '../hooks/session-hooks';

export function LoginForm(): ReactElement {
  const { t } = useTranslation();
  const signIn = useSignIn();
  const form = useSchemaForm(credentialsSchema, { email: '', password: '' });
  const email = useWatch({ control: form.control, name: 'email' });
  const submitForm = form.handleSubmit((credentials) => {
    if (!signIn.isPending) signIn.mutate(credentials);
  });

  return (
    <View className="gap-3.5">
      <EmailField
        control={form.control}
        name="email"
        leading={<Icon name="mail-outline" size={18} color="tertiary" />}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <CurrentPasswordField
        control={form.control}
        name="password"
        label={t('account.password')}
        email={email}
        leading={<Icon name="lock-closed-outline" size={18} color="tertiary" />}
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <SubmitFooter label={t('account.login.submit')} mutation={signIn} onSubmit={submitForm} />
    </View>
  );
}
