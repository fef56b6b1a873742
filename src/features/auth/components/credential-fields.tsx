import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PasswordField, Text, TextField, Touchable } from '@/components/ui';
import { LIMITS } from '@domain/limits';

type Props<Values extends FieldValues, Output> = ComponentProps<typeof TextField<Values, Output>>;

export function EmailField<Values extends FieldValues, Output>(
  props: Omit<Props<Values, Output>, 'label'>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('account.email')}
      placeholder="name@example.com"
      inputMode="email"
      autoComplete="email"
      // iOS pairs a saved password with the field whose content type is username.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function NewPasswordField<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  const minLength = LIMITS.account.passwordMinLength;
  return (
    <PasswordField
      hint={t('account.passwordHint', { minLength })}
      autoComplete="new-password"
      passwordRules={`minlength: ${minLength};`}
      returnKeyType="done"
      {...props}
    />
  );
}

/** Has a "Forgot password" link, whose screen `email` prefills. */
export function CurrentPasswordField<Values extends FieldValues, Output>({
  email,
  ...fieldProps
}: Props<Values, Output> & { email: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="-mb-2.5">
      <PasswordField autoComplete="current-password" {...fieldProps} />
      <Touchable
        label={t('account.forgotPassword.link')}
        onPress={() => navigation.navigate('ForgotPassword', { email })}
        className="min-h-touch justify-center self-end"
      >
        <Text variant="label" color="info">
          {t('account.forgotPassword.link')}
        </Text>
      </Touchable>
    </View>
  );
}
