import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Skeleton, SkeletonBlock, Text } from '@/components/ui';
import { GameStatusBadge, MatchupTeam } from '@/features/game';
import { useSeason, useStandings } from '@/features/season';
import { useFormatters } from '@/i18n/use-formatters';
import { joinDetails } from '@/lib/join-details';
import { useNow } from '@/lib/use-now';
import { getGamePhase } from '@domain/game/game-phase';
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

/** The score or, before the game, its start time. */
function GameHeadline({ game }: { game: Game }): ReactElement {
  const { formatTime } = useFormatters();
  const phase = getGamePhase(game, useNow());
  const { homeScore, awayScore } = game;

  if (phase === 'upcoming' || phase === 'cancelled') {
    return (
      <Text variant="numeralDisplay" color={phase === 'cancelled' ? 'tertiary' : 'primary'} className="py-1">
        {formatTime(game.startsAt, 'time')}
      </Text>
    );
  }
  if (homeScore === null || awayScore === null) {
    return (
      <Text aria-hidden variant="numeralHero" color="tertiary">
        – : –
      </Text>
    );
  }
  return (
    <Text variant="numeralHero" color="secondary">
      <Text variant="numeralHero" color={homeScore < awayScore ? 'tertiary' : 'primary'}>
        {homeScore}
      </Text>
      {' : '}
      <Text variant="numeralHero" color={awayScore < homeScore ? 'tertiary' : 'primary'}>
        {awayScore}
      </Text>
    </Text>
  );
}

export function GameHero({ game }: { game: Game }): ReactElement {
  const { t } = useTranslation();
  const ranksByTeamId = useTeamRanks(game.seasonId);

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
        <GameHeadline game={game} />
        <GameStatusBadge game={game} />
      </View>
      {renderTeam('away')}
    </View>
  );
}

export function GameHeroSkeleton(): ReactElement {
  const team = (
    <View className="flex-1 items-center gap-3">
      <SkeletonBlock className="h-[60px] w-[60px] rounded-full" />
      <SkeletonBlock className="h-4 w-20 rounded-full" />
    </View>
  );
  return (
    <Skeleton className="h-36 flex-row px-3">
      {team}
      <SkeletonBlock className="mt-3 h-11 w-24 rounded-control" />
      {team}
    </Skeleton>
  );
}
