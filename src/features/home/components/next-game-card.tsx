import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Icon, IdentityGradient, Text, Touchable } from '@/components/ui';
import { AttendancePicker, useGoingCounts } from '@/features/attendance';
import { MatchupTeam, RecentForm } from '@/features/game';
import { useSeason, useStandings } from '@/features/season';
import { useFormatters } from '@/i18n/use-formatters';
import { joinDetails } from '@/lib/join-details';
import { useNow } from '@/lib/use-now';
import { getGamePhase } from '@domain/game/game-phase';
import { getRecentForm } from '@domain/game/outcome';
import type { Game } from '@domain/game/types';
import type { Membership } from '@domain/team/types';
import { countSeoulDays } from '@domain/time/seoul-time';

type Props = { game: Game; membership: Membership };

export function NextGameCard({ game, membership }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const navigation = useNavigation();
  const { data: season } = useSeason(game.seasonId);
  const { data: standings } = useStandings(game.seasonId);
  const { data: goingCounts } = useGoingCounts(game, membership.teamId);
  const now = useNow();
  const dayCount = countSeoulDays(now, game.startsAt);
  // Offline, the cached game stays on screen after its start.
  const isUpcoming = getGamePhase(game, now) === 'upcoming';

  const results = Object.values(standings?.results ?? {});
  const countdown = joinDetails(
    t('home.nextGame'),
    dayCount > 0 ? t('home.daysLeft', { count: dayCount }) : t('home.today'),
  );
  const statusLabel = isUpcoming ? countdown : t('game.phases.awaiting_sheet');
  const competition = joinDetails(
    season?.leagueName,
    season?.format === 'knockout' ? t('game.playoffs') : season?.divisionName,
  );
  const details = joinDetails(
    game.rink,
    goingCounts && t('home.goingCount', { count: goingCounts.playerCount }),
    goingCounts && t('home.goalieCount', { count: goingCounts.goalieCount }),
  );

  function openGame(): void {
    navigation.navigate('Game', { gameId: game.id });
  }

  return (
    <View className="overflow-hidden rounded-hero border border-border bg-surfaceCard px-4 pb-4 pt-1">
      <IdentityGradient leftId={game.homeTeamId} rightId={game.awayTeamId} />
      <Touchable
        label={joinDetails(statusLabel, competition)}
        onPress={openGame}
        className="min-h-12 flex-row items-center gap-3"
      >
        <Badge tone="accent" label={statusLabel} />
        <Text variant="caption" color="secondary" numberOfLines={1} className="flex-1 text-right">
          {competition}
        </Text>
      </Touchable>
      <View className="-mx-2 flex-row">
        <MatchupTeam team={game.homeTeam}>
          <RecentForm outcomes={getRecentForm(results, game.homeTeamId)} />
        </MatchupTeam>
        <Touchable
          label={formatTime(game.startsAt, 'dayAndTime')}
          onPress={openGame}
          className="items-center px-1 pt-4"
        >
          <Text variant="numeralDisplay">{formatTime(game.startsAt, 'time')}</Text>
          <Text variant="caption" color="secondary">
            {formatTime(game.startsAt, 'day')}
          </Text>
        </Touchable>
        <MatchupTeam team={game.awayTeam}>
          <RecentForm outcomes={getRecentForm(results, game.awayTeamId)} />
        </MatchupTeam>
      </View>
      <Touchable
        label={details}
        onPress={openGame}
        className="min-h-touch flex-row items-center justify-center gap-1 py-2"
      >
        <Icon name="location-outline" size={14} color="secondary" />
        <Text variant="caption" color="secondary" numberOfLines={2} className="shrink text-center">
          {details}
        </Text>
      </Touchable>
      {isUpcoming && <AttendancePicker game={game} membership={membership} />}
    </View>
  );
}
