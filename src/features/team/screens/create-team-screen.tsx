import { StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Screen } from '@/components/ui';
import { showSuccessToast } from '@/lib/toast';
import { createTeamCallable } from '@domain/team/callables';

import { TeamForm } from '../components/team-form';
import { type TeamFormValues, useSaveTeam } from '../hooks';

export function CreateTeamScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [teamId] = useState(randomUUID);
  const createTeam = useSaveTeam(createTeamCallable, teamId);

  function openCreatedTeam({ name }: TeamFormValues): void {
    showSuccessToast(t('team.form.created', { name }));
    navigation.dispatch(StackActions.replace('Team', { teamId }));
  }

  return (
    <Screen title={t('team.form.create')}>
      <TeamForm
        team={{ id: teamId, name: '', shortName: '', logoKey: null }}
        submitLabel={t('team.form.create')}
        saveTeam={createTeam}
        onSaved={openCreatedTeam}
      >
        <Banner
          tone="info"
          icon="ribbon"
          title={t('team.form.headCoachTitle')}
          message={t('team.form.headCoachMessage')}
        />
      </TeamForm>
    </Screen>
  );
}
