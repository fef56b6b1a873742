import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  FormContent,
  QueryView,
  Screen,
  Skeleton,
  SkeletonBlock,
  SubmitFooter,
} from '@/components/ui';
import { getErrorDetails } from '@/lib/errors';
import { showSuccessToast } from '@/lib/toast';
import { useSchemaForm } from '@/lib/use-schema-form';
import { passwordResetSchema } from '@domain/account/schemas';

import { NewPasswordField } from '../components/credential-fields';
import { FormIntroduction } from '../components/form-introduction';
import { useResetEmail, useResetPassword } from '../hooks/password-hooks';

const FORM_SKELETON = (
  <Skeleton className="items-center gap-5 px-gutter pt-7">
    <SkeletonBlock className="h-24 w-52 rounded-hero" />
    <SkeletonBlock className="h-5 w-1/2 rounded-full" />
    <SkeletonBlock className="h-3.5 w-2/3 rounded-full" />
    <SkeletonBlock className="mt-6 h-control w-full rounded-control" />
  </Skeleton>
);

function isInvalidLinkError(error: Error | null): boolean {
  return getErrorDetails(error).reason === 'reset_link_invalid';
}

function InvalidLinkState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="time"
      title={t('account.resetPassword.invalidTitle')}
      message={t('errors.reset_link_invalid')}
      action={{
        label: t('account.resetPassword.requestNewLink'),
        onPress: () => navigation.dispatch(StackActions.replace('ForgotPassword', { email: '' })),
      }}
    />
  );
}

function ResetPasswordForm({ actionCode, email }: { actionCode: string; email: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const resetPassword = useResetPassword();
  const form = useSchemaForm(passwordResetSchema, { newPassword: '' });
  const submitForm = form.handleSubmit(({ newPassword }) => {
    if (resetPassword.isPending) return;
    resetPassword.mutate({ actionCode, email, newPassword }, { onSuccess: handleSuccess });
  });

  function handleSuccess(): void {
    showSuccessToast(t('account.passwordChanged'));
    navigation.dispatch(StackActions.popToTop());
  }

  if (isInvalidLinkError(resetPassword.error)) return <InvalidLinkState />;
  return (
    <FormContent
      footer={
        <SubmitFooter label={t('account.savePassword')} mutation={resetPassword} onSubmit={submitForm} />
      }
    >
      <FormIntroduction
        icon="lock-open"
        title={t('account.resetPassword.heading')}
        message={t('account.resetPassword.message', { email })}
      />
      <NewPasswordField
        control={form.control}
        name="newPassword"
        label={t('account.newPassword')}
        onSubmitEditing={submitForm}
      />
    </FormContent>
  );
}

export function ResetPasswordScreen({ route }: StaticScreenProps<{ actionCode: string }>): ReactElement {
  const { t } = useTranslation();
  const { actionCode } = route.params;
  const emailQuery = useResetEmail(actionCode);
  return (
    <Screen title={t('account.resetPassword.title')}>
      {isInvalidLinkError(emailQuery.error) ? (
        <InvalidLinkState />
      ) : (
        <QueryView query={emailQuery} skeleton={FORM_SKELETON}>
          {(email) => <ResetPasswordForm key={actionCode} actionCode={actionCode} email={email} />}
        </QueryView>
      )}
    </Screen>
  );
}
