import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { DiscardGuard, FormContent, Screen, SubmitFooter, TextField } from '@/components/ui';
import { useSchemaForm } from '@/lib/use-schema-form';
import { signupSchema } from '@domain/account/schemas';

import { ConsentField } from '../components/consent-field';
import { EmailField, NewPasswordField } from '../components/credential-fields';
import { useSignUp } from '../hooks/signup-hooks';

export function SignupScreen(): ReactElement {
  const { t } = useTranslation();
  const signUp = useSignUp();
  const form = useSchemaForm(signupSchema, { displayName: '', email: '', password: '', consentItems: [] });

  function submitForm(): void {
    // The keyboard would cover the consent field and its error.
    Keyboard.dismiss();
    void form.handleSubmit((signup) => signUp.mutate(signup))();
  }

  return (
    <Screen title={t('account.signup.title')}>
      <FormContent
        footer={<SubmitFooter label={t('account.signup.submit')} mutation={signUp} onSubmit={submitForm} />}
      >
        <TextField
          control={form.control}
          name="displayName"
          label={t('account.name')}
          placeholder={t('account.signup.namePlaceholder')}
          autoComplete="name"
          autoCapitalize="words"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('email')}
        />
        <EmailField
          control={form.control}
          name="email"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <NewPasswordField control={form.control} name="password" label={t('account.password')} />
        <ConsentField control={form.control} name="consentItems" />
      </FormContent>
      <DiscardGuard hasUnsavedChanges={form.formState.isDirty} />
    </Screen>
  );
}
