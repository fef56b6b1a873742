import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, QueryView, Section } from '@/components/ui';
import { getGameTeam, TeamSwitch, useSheetEvents } from '@/features/game';
import { useOwnTeamIds } from '@/features/membership';
import { combineQueries } from '@/lib/query-state';
import type { Game } from '@domain/game/types';
import type { GameEvent } from '@domain/sheet/types';
import { calculatePoints, hasStatistics } from '@domain/statistics/counters';
import { calculateSavePercentage, formatSavePercentage } from '@domain/statistics/save-percentage';
import type { BoxScore } from '@domain/statistics/types';
import type { TeamSummary } from '@domain/team/types';

import { type Column, PlayerTable } from './player-table';
import { SummarySkeleton } from './summary-skeleton';
import { useBoxScore } from '../hooks';

type TeamProps = { team: TeamSummary; players: BoxScore['players']; events: GameEvent[] };

function TeamBoxScore({ team, players, events }: TeamProps): ReactElement {
  const { t } = useTranslation();
  const lines = Object.entries(players)
    .map(([userId, line]) => ({ ...line, userId }))
    .filter((line) => line.teamId === team.id && hasStatistics(line))
    .sort(
      (first, second) =>
        calculatePoints(second) - calculatePoints(first) ||
        second.goals - first.goals ||
        (first.jersey ?? 0) - (second.jersey ?? 0),
    );
  // Summed from the events, because a bench penalty is on no player's line.
  const penaltyMinutes = events
    .filter((event) => event.type === 'penalty')
    .filter((penalty) => penalty.teamId === team.id)
    .reduce((total, penalty) => total + penalty.minutes, 0);

  const playerColumns: Column[] = [
    { label: t('gameDetail.columns.goals'), getValue: (line) => line.goals },
    { label: t('gameDetail.columns.assists'), getValue: (line) => line.assists },
    { label: t('gameDetail.columns.points'), getValue: calculatePoints, isHighlighted: true },
    { label: t('gameDetail.columns.penaltyMinutes'), getValue: (line) => line.penaltyMinutes },
  ];
  const goalieColumns: Column[] = [
    { label: t('gameDetail.columns.shotsAgainst'), getValue: (line) => line.shotsAgainst || '—' },
    { label: t('gameDetail.columns.goalsAgainst'), getValue: (line) => line.goalsAgainst },
    {
      label: t('gameDetail.columns.saves'),
      getValue: (line) => (line.shotsAgainst === 0 ? '—' : line.saves),
    },
    {
      label: t('gameDetail.columns.savePercentage'),
      getValue: (line) => formatSavePercentage(calculateSavePercentage(line)),
      isHighlighted: true,
    },
  ];

  return (
    <Section title={team.name} caption={t('gameDetail.teamPenaltyMinutes', { minutes: penaltyMinutes })}>
      {lines.length === 0 && <Banner tone="neutral" icon="people" message={t('gameDetail.noLineup')} />}
      <PlayerTable
        title={t('common.roles.player')}
        lines={lines.filter(
          (line) => line.gamesInGoal === 0 || calculatePoints(line) + line.penaltyMinutes > 0,
        )}
        columns={playerColumns}
      />
      <PlayerTable
        title={t('common.positions.G')}
        lines={lines.filter((line) => line.gamesInGoal > 0)}
        columns={goalieColumns}
      />
    </Section>
  );
}

export function BoxScoreTab({ game, sheetId }: { game: Game; sheetId: string }): ReactElement {
  const query = combineQueries({ events: useSheetEvents(game.id, sheetId), boxScore: useBoxScore(game.id) });
  const { teamIds: ownTeamIds } = useOwnTeamIds();
  const [selectedTeamId, setSelectedTeamId] = useState('');
  const teamId = [selectedTeamId, ...ownTeamIds].find((id) => game.teamIds.includes(id)) ?? game.homeTeamId;
  return (
    <QueryView query={query} skeleton={<SummarySkeleton />}>
      {({ events, boxScore }) => (
        <View className="gap-4">
          <TeamSwitch game={game} teamId={teamId} onChange={setSelectedTeamId} />
          <TeamBoxScore team={getGameTeam(game, teamId)} players={boxScore?.players ?? {}} events={events} />
        </View>
      )}
    </QueryView>
  );
}
