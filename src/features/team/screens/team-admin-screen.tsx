import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState, IconButton, QueryView, Screen } from '@/components/ui';
import { useSession } from '@/features/auth';
import { useRoster } from '@/features/membership';
import { combineQueries } from '@/lib/query-state';
import { isHeadCoachMembership } from '@domain/team/membership';
import { listStaff } from '@domain/team/roster';

import { TeamAdminList } from '../components/team-admin-list';
import { useJoinRequests } from '../membership-hooks';

type Props = StaticScreenProps<{ teamId: string }>;

export function TeamAdminScreen({ route }: Props): ReactElement {
  const { teamId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useSession();
  const query = combineQueries({ roster: useRoster(teamId), requests: useJoinRequests(teamId) });
  const actor = listStaff(query.data?.roster ?? []).find((member) => member.userId === userId);

  const editButton = (
    <IconButton
      icon="create-outline"
      label={t('team.form.edit')}
      onPress={() => navigation.navigate('EditTeam', { teamId })}
    />
  );
  return (
    <Screen
      title={t('team.admin.title')}
      subtitle={actor?.team.name}
      action={actor && isHeadCoachMembership(actor) && editButton}
    >
      <QueryView query={query}>
        {(data) =>
          actor ? (
            <TeamAdminList {...data} actor={actor} onRefresh={query.refetch} />
          ) : (
            <ErrorState details={{ reason: 'staff_required' }} />
          )
        }
      </QueryView>
    </Screen>
  );
}
