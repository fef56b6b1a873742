import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, ConfirmSheet, FormContent, Screen, SubmitFooter } from '@/components/ui';
import { CurrentPasswordField, useSession } from '@/features/auth';
import { showSuccessToast } from '@/lib/toast';
import { useSchemaForm } from '@/lib/use-schema-form';
import { reauthenticationSchema } from '@domain/account/schemas';
import type { Team } from '@domain/team/types';

import { DeletionSummary } from '../components/deletion-summary';
import { HandoverNotice } from '../components/handover-notice';
import { useCoachedTeams, useDeleteAccount } from '../hooks';

function DeletionForm({ teamsToArchive }: { teamsToArchive: Team[] }): ReactElement {
  const { t } = useTranslation();
  const { user } = useSession();
  const [passwordToConfirm, setPasswordToConfirm] = useState<string | null>(null);
  const deleteAccount = useDeleteAccount(() => showSuccessToast(t('settings.deletion.done')));
  const form = useSchemaForm(reauthenticationSchema, { currentPassword: '' });
  const submitForm = form.handleSubmit(({ currentPassword }) => setPasswordToConfirm(currentPassword));

  function confirmDeletion(password: string): void {
    setPasswordToConfirm(null);
    deleteAccount.mutate(password);
  }

  return (
    <FormContent
      footer={
        <SubmitFooter
          variant="danger"
          label={t('settings.deletion.title')}
          mutation={deleteAccount}
          onSubmit={submitForm}
        />
      }
    >
      {teamsToArchive.map(({ id, name }) => (
        <Banner key={id} icon="shield" message={t('settings.deletion.archivedTeam', { teamName: name })} />
      ))}
      <DeletionSummary />
      <CurrentPasswordField
        control={form.control}
        name="currentPassword"
        label={t('account.currentPassword')}
        email={user.email}
        returnKeyType="done"
      />
      {passwordToConfirm !== null && (
        <ConfirmSheet
          isDestructive
          title={t('settings.deletion.confirmTitle')}
          message={t('settings.deletion.confirmMessage')}
          confirmLabel={t('settings.deletion.confirm')}
          onConfirm={() => confirmDeletion(passwordToConfirm)}
          onClose={() => setPasswordToConfirm(null)}
        />
      )}
    </FormContent>
  );
}

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { user } = useSession();
  const { teamsToHandOver, teamsToArchive } = useCoachedTeams();
  return (
    <Screen title={t('settings.deletion.title')} subtitle={user.email}>
      {teamsToHandOver.length > 0 ? (
        <HandoverNotice teams={teamsToHandOver} />
      ) : (
        <DeletionForm teamsToArchive={teamsToArchive} />
      )}
    </Screen>
  );
}
