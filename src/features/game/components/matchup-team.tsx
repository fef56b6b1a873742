import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { TeamLogo, Text, Touchable } from '@/components/ui';
import type { TeamSummary } from '@domain/team/types';

type Props = {
  team: TeamSummary;
  /** Shown under the name. */
  children?: ReactNode;
};

/** One side of a game's hero. It opens the team's page. */
export function MatchupTeam({ team, children }: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <View className="flex-1 items-center gap-1.5">
      <Touchable
        label={team.name}
        onPress={() => navigation.navigate('Team', { teamId: team.id })}
        className="max-w-full items-center gap-1"
      >
        <TeamLogo team={team} size={60} />
        <Text variant="bodyStrong" numberOfLines={2} className="max-w-full text-center">
          {team.name}
        </Text>
      </Touchable>
      {children}
    </View>
  );
}
