import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, IdentityGradient, Text } from '@/components/ui';
import { GameStatusBadge, MatchupTeam } from '@/features/game';
import { useFormatters } from '@/i18n/use-formatters';
import type { Game } from '@domain/game/types';

export function MatchupCard({ game }: { game: Game }): ReactElement {
  const { formatTime } = useFormatters();
  const isCancelled = game.status === 'cancelled';
  return (
    <Card className="flex-row gap-2 px-3 py-4">
      <IdentityGradient leftId={game.homeTeamId} rightId={game.awayTeamId} />
      <MatchupTeam team={game.homeTeam} />
      <View className="items-center">
        <GameStatusBadge game={game} />
        <Text
          variant="numeralDisplay"
          color={isCancelled ? 'tertiary' : 'primary'}
          className={isCancelled ? 'line-through' : ''}
        >
          {formatTime(game.startsAt, 'time')}
        </Text>
        <Text variant="caption" color="secondary">
          {formatTime(game.startsAt, 'day')}
        </Text>
      </View>
      <MatchupTeam team={game.awayTeam} />
    </Card>
  );
}
