import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { GameStatusBadge, MatchupTeam } from '@/features/game';
import { useSeason, useStandings } from '@/features/season';
import { useFormatters } from '@/i18n/use-formatters';
import { joinDetails } from '@/lib/join-details';
import type { Game } from '@domain/game/types';
import { calculateStandings } from '@domain/standings/calculate-standings';

/** League ranks by team id. Empty in playoffs and before the season's first result. */
function useTeamRanks(seasonId: string): Map<string, number> {
  const { data: season } = useSeason(seasonId);
  const { data: standings } = useStandings(seasonId);
  return useMemo(() => {
    const results = Object.values(standings?.results ?? {});
    const rows = season?.format === 'league' && results.length > 0 ? calculateStandings(results, season) : [];
    return new Map(rows.map((row) => [row.teamId, row.rank]));
  }, [season, standings]);
}

export function GameHero({ game }: { game: Game }): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const ranksByTeamId = useTeamRanks(game.seasonId);
  const { homeScore, awayScore } = game;

  function renderTeam(side: 'home' | 'away'): ReactElement {
    const team = side === 'home' ? game.homeTeam : game.awayTeam;
    const rank = ranksByTeamId.get(team.id);
    return (
      <MatchupTeam team={team}>
        <Text variant="caption" color="secondary">
          {joinDetails(t(`game.${side}`), rank !== undefined && t('gameDetail.rank', { rank }))}
        </Text>
      </MatchupTeam>
    );
  }

  return (
    <View className="flex-row gap-1 px-3 pb-2">
      {renderTeam('home')}
      <View className="min-w-28 items-center gap-0.5 pt-2">
        {homeScore !== null && awayScore !== null ? (
          <Text variant="numeralHero" color="secondary">
            <Text variant="numeralHero" color={homeScore < awayScore ? 'tertiary' : 'primary'}>
              {homeScore}
            </Text>
            {' : '}
            <Text variant="numeralHero" color={awayScore < homeScore ? 'tertiary' : 'primary'}>
              {awayScore}
            </Text>
          </Text>
        ) : (
          <Text
            variant="numeralDisplay"
            color={game.status === 'cancelled' ? 'tertiary' : 'primary'}
            className="py-1"
          >
            {formatTime(game.startsAt, 'time')}
          </Text>
        )}
        <GameStatusBadge game={game} />
      </View>
      {renderTeam('away')}
    </View>
  );
}
