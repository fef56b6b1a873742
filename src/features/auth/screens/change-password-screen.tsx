import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, FormContent, Screen, SubmitFooter } from '@/components/ui';
import { showSuccessToast } from '@/lib/toast';
import { useSchemaForm } from '@/lib/use-schema-form';
import { passwordChangeSchema } from '@domain/account/schemas';

import { CurrentPasswordField, NewPasswordField } from '../components/credential-fields';
import { useChangePassword } from '../hooks/password-hooks';
import { useSession } from '../session';

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useSession();
  const changePassword = useChangePassword();
  const form = useSchemaForm(passwordChangeSchema, { currentPassword: '', newPassword: '' });
  const submitForm = form.handleSubmit((passwordChange) => {
    if (!changePassword.isPending) changePassword.mutate(passwordChange, { onSuccess: handleSuccess });
  });

  function handleSuccess(): void {
    showSuccessToast(t('account.passwordChanged'));
    navigation.goBack();
  }

  return (
    <Screen title={t('account.changePassword.title')} subtitle={user.email}>
      <FormContent
        footer={
          <SubmitFooter label={t('account.savePassword')} mutation={changePassword} onSubmit={submitForm} />
        }
      >
        <CurrentPasswordField
          control={form.control}
          name="currentPassword"
          label={t('account.currentPassword')}
          email={user.email}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <NewPasswordField
          control={form.control}
          name="newPassword"
          label={t('account.newPassword')}
          onSubmitEditing={submitForm}
        />
        <Banner tone="info" icon="shield-checkmark" message={t('account.changePassword.otherDevices')} />
      </FormContent>
    </Screen>
  );
}
