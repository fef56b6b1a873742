import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, QueryView, ScrollContent } from '@/components/ui';
import type { Bracket } from '@domain/playoff/types';
import type { Season } from '@domain/season/types';
import type { Standings } from '@domain/standings/types';

import { BracketDiagram } from './bracket-diagram';
import { ChampionCard } from './champion-card';
import { useBracketGames } from '../hooks';

type Props = { season: Season; bracket: Bracket; standings: Standings };

export function BracketTab({ season, bracket, standings }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const gamesQuery = useBracketGames(season.id);
  const { parentSeasonId } = season;

  return (
    <QueryView query={gamesQuery}>
      {(games) => (
        <ScrollContent onRefresh={gamesQuery.refetch}>
          <ChampionCard season={season} standings={standings} />
          <BracketDiagram bracket={bracket} games={games} teams={standings.teams} />
          {parentSeasonId !== null && (
            <Banner
              tone="info"
              icon="podium"
              title={t('playoff.openRegularSeason')}
              onPress={() => navigation.navigate('Season', { seasonId: parentSeasonId })}
            />
          )}
        </ScrollContent>
      )}
    </QueryView>
  );
}
