import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  ErrorBanner,
  FormContent,
  PasswordField,
  RinkDrawing,
  ScreenFrame,
  Text,
  TextField,
  Wordmark,
} from '@/components/ui';
import { useSchemaForm } from '@/lib/use-schema-form';
import { credentialsSchema } from '@domain/account/schemas';

import { useSignIn } from '../hooks';

export function LoginScreen(): ReactElement {
  const { t } = useTranslation();
  const signIn = useSignIn();
  const form = useSchemaForm(credentialsSchema, { email: '', password: '' });
  const submitForm = form.handleSubmit((credentials) => signIn.mutate(credentials));

  return (
    <ScreenFrame>
      <FormContent
        footer={
          <Button label={t('account.login.submit')} isLoading={signIn.isPending} onPress={submitForm} />
        }
      >
        <View className="items-center gap-2 py-4">
          <RinkDrawing width={220} />
          <Wordmark fontSize={44} />
          <Text color="secondary" className="text-center">
            {t('account.login.tagline')}
          </Text>
        </View>
        <TextField
          control={form.control}
          name="email"
          label={t('account.email')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField
          control={form.control}
          name="password"
          label={t('account.password')}
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={submitForm}
        />
        <ErrorBanner error={signIn.error} />
      </FormContent>
    </ScreenFrame>
  );
}
