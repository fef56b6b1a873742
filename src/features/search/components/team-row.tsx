import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, TeamLogo } from '@/components/ui';
import { joinDetails } from '@/lib/join-details';
import type { TeamEntry } from '@domain/search/types';

export function TeamRow({ team }: { team: TeamEntry }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<TeamLogo team={team} size={40} />}
      title={team.name}
      subtitle={joinDetails(team.shortName, t('team.memberCount', { count: team.memberCount }))}
      onPress={() => navigation.navigate('Team', { teamId: team.id })}
    />
  );
}
