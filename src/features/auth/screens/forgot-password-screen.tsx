import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, FormContent, Screen, SubmitFooter } from '@/components/ui';
import { useSchemaForm } from '@/lib/use-schema-form';
import { emailFormSchema } from '@domain/account/schemas';

import { EmailField } from '../components/credential-fields';
import { FormIntroduction } from '../components/form-introduction';
import { useSendResetLink } from '../hooks/password-hooks';

function SentNotice({ email, onRetry }: { email: string; onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <FormContent footer={<Button label={t('common.done')} onPress={navigation.goBack} />}>
      <FormIntroduction
        icon="mail-unread"
        title={t('account.forgotPassword.sentTitle')}
        message={t('account.forgotPassword.sentMessage', { email })}
      />
      <Banner tone="info" icon="help-circle" message={t('account.forgotPassword.retryHint')}>
        <Button
          variant="secondary"
          size="compact"
          label={t('account.forgotPassword.retry')}
          onPress={onRetry}
        />
      </Banner>
    </FormContent>
  );
}

export function ForgotPasswordScreen({ route }: StaticScreenProps<{ email: string }>): ReactElement {
  const { t } = useTranslation();
  const sendResetLink = useSendResetLink();
  const form = useSchemaForm(emailFormSchema, route.params);
  const submitForm = form.handleSubmit(({ email }) => {
    if (!sendResetLink.isPending) sendResetLink.mutate(email);
  });

  return (
    <Screen title={t('account.forgotPassword.title')}>
      {sendResetLink.isSuccess ? (
        <SentNotice email={sendResetLink.variables} onRetry={sendResetLink.reset} />
      ) : (
        <FormContent
          footer={
            <SubmitFooter
              label={t('account.forgotPassword.submit')}
              mutation={sendResetLink}
              onSubmit={submitForm}
            />
          }
        >
          <FormIntroduction
            icon="key"
            title={t('account.forgotPassword.heading')}
            message={t('account.forgotPassword.message')}
          />
          <EmailField control={form.control} name="email" returnKeyType="send" onSubmitEditing={submitForm} />
        </FormContent>
      )}
    </Screen>
  );
}
