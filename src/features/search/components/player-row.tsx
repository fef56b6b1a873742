import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, ListRow } from '@/components/ui';
import { joinDetails } from '@/lib/join-details';
import type { PlayerEntry, TeamEntry } from '@domain/search/types';

function formatUniform(teamName: string, jersey: number | null): string {
  return jersey === null ? teamName : `${teamName} #${jersey}`;
}

type Props = { player: PlayerEntry; teams: TeamEntry[] };

export function PlayerRow({ player, teams }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const uniformLabels = player.uniforms.map(({ teamId, jersey }) => {
    const team = teams.find(({ id }) => id === teamId);
    return team && formatUniform(team.name, jersey);
  });
  const noTeamLabel = joinDetails(t('search.noTeam'), player.jersey !== null && `#${player.jersey}`);
  return (
    <ListRow
      leading={<Avatar user={player} colorId={player.uniforms[0]?.teamId ?? player.id} />}
      title={player.displayName}
      subtitle={joinDetails(
        joinDetails(...uniformLabels) || noTeamLabel,
        player.position && t(`common.positions.${player.position}`),
      )}
      onPress={() => navigation.navigate('Player', { userId: player.id })}
    />
  );
}
