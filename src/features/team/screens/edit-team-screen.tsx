import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView, Screen } from '@/components/ui';
import { showSuccessToast } from '@/lib/toast';
import { updateTeamCallable } from '@domain/team/callables';

import { TeamForm } from '../components/team-form';
import { useSaveTeam, useTeam } from '../hooks';

type Props = StaticScreenProps<{ teamId: string }>;

export function EditTeamScreen({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const teamQuery = useTeam(route.params.teamId);
  const updateTeam = useSaveTeam(updateTeamCallable, route.params.teamId);

  function handleSaved(): void {
    showSuccessToast(t('team.form.saved'));
    navigation.goBack();
  }

  return (
    <Screen title={t('team.form.edit')}>
      <QueryView query={teamQuery}>
        {(team) => (
          <TeamForm team={team} submitLabel={t('common.save')} saveTeam={updateTeam} onSaved={handleSaved} />
        )}
      </QueryView>
    </Screen>
  );
}
