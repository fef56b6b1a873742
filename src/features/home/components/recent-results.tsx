import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup, Section } from '@/components/ui';
import { GameRow, useGames } from '@/features/game';

const RESULT_COUNT = 2;

/** The latest results of `teamIds`, or of every league without them. */
export function RecentResults({ teamIds }: { teamIds?: string[] }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: games = [] } = useGames({ teamIds, statuses: ['final'], order: 'desc' }, RESULT_COUNT);
  if (games.length === 0) return null;
  return (
    <Section
      title={t('home.recentResults')}
      caption={t('home.browseLeagues')}
      onCaptionPress={() => navigation.navigate('Tabs', { screen: 'Leagues' })}
    >
      <RowGroup>
        {games.map((game) => (
          <GameRow key={game.id} game={game} />
        ))}
      </RowGroup>
    </Section>
  );
}
