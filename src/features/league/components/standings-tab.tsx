import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState, RowGroup, ScrollContent, Section } from '@/components/ui';
import { GameRow } from '@/features/game';
import { ChampionCard, PlayoffBanner, StartPlayoffsBanner } from '@/features/playoff';
import type { Season } from '@domain/season/types';
import { listFinalGames } from '@domain/standings/final-games';
import { listTableRows } from '@domain/standings/table-rows';
import type { Standings } from '@domain/standings/types';

import { StandingsLegend } from './standings-legend';
import { StandingsNotes } from './standings-notes';
import { StandingsTable } from './standings-table';

const RECENT_RESULT_COUNT = 5;

type Props = { season: Season; standings: Standings; onRefresh(): unknown; onOpenSchedule(): void };

export function StandingsTab({ season, standings, onRefresh, onOpenSchedule }: Props): ReactElement {
  const { t } = useTranslation();
  const rows = listTableRows(standings, season);
  const finalGames = listFinalGames(standings);

  if (rows.length === 0) {
    return (
      <EmptyState
        icon="podium"
        title={t('league.standings.emptyTitle')}
        message={t('league.standings.emptyMessage')}
      />
    );
  }
  return (
    <ScrollContent onRefresh={onRefresh}>
      <View className="-mx-2 gap-3">
        <ChampionCard season={season} standings={standings} />
        {season.playoffSeasonId !== null && <PlayoffBanner playoffSeasonId={season.playoffSeasonId} />}
        <StandingsTable rows={rows} />
        <StandingsLegend rules={season.rules} hasPlayoffLine={rows.some((row) => row.isInPlayoffPosition)} />
        <StartPlayoffsBanner season={season} />
      </View>
      <StandingsNotes adjustments={season.pointAdjustments} finalGames={finalGames} teams={standings.teams} />
      {finalGames.length > 0 && (
        <Section
          title={t('league.standings.recentResults')}
          caption={t('league.standings.fullSchedule')}
          onCaptionPress={onOpenSchedule}
        >
          <RowGroup className="-mx-2">
            {finalGames.slice(0, RECENT_RESULT_COUNT).map((game) => (
              <GameRow key={game.id} game={game} />
            ))}
          </RowGroup>
        </Section>
      )}
    </ScrollContent>
  );
}
