import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipBar, EmptyState, QueryView } from '@/components/ui';
import { useOwnMemberships } from '@/features/membership';
import type { TeamSummary } from '@domain/team/types';

import { PostListSkeleton } from './skeletons';
import { TeamBoard } from './team-board';

function TeamBoardSwitch({ teams }: { teams: TeamSummary[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [selectedTeamId, setSelectedTeamId] = useState<string | null>(null);
  const team = teams.find(({ id }) => id === selectedTeamId) ?? teams[0];

  if (!team) {
    return (
      <EmptyState
        icon="shield"
        title={t('board.empty.noTeam.title')}
        message={t('board.empty.noTeam.message')}
        action={{
          label: t('board.empty.noTeam.action'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Teams' }),
        }}
      />
    );
  }
  return (
    <>
      {teams.length > 1 && (
        <View className="pt-2.5">
          <ChipBar
            options={teams.map(({ id, name }) => ({ value: id, label: name }))}
            value={team.id}
            onChange={setSelectedTeamId}
          />
        </View>
      )}
      <TeamBoard teamId={team.id} />
    </>
  );
}

export function OwnTeamBoards(): ReactElement {
  return (
    <QueryView query={useOwnMemberships()} skeleton={<PostListSkeleton />}>
      {(memberships) => <TeamBoardSwitch teams={memberships.map(({ team }) => team)} />}
    </QueryView>
  );
}
