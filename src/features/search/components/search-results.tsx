import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, GroupedList, type ListGroup } from '@/components/ui';
import type { PlayerEntry, TeamEntry } from '@domain/search/types';

import { PlayerRow } from './player-row';
import { TeamRow } from './team-row';
import { useMatchingPlayers, useMatchingTeams } from '../use-name-search';

type Entry = TeamEntry | PlayerEntry;

type Props = { teams: TeamEntry[]; players: PlayerEntry[]; searchText: string };

export const SearchResults = memo(function SearchResults({
  teams,
  players,
  searchText,
}: Props): ReactElement {
  const { t } = useTranslation();
  const matchingTeams = useMatchingTeams(teams, searchText);
  const matchingPlayers = useMatchingPlayers(players, searchText);

  function buildGroup(title: string, items: Entry[]): ListGroup<Entry> {
    return { title, caption: t('search.resultCount', { count: items.length }), items };
  }

  if (searchText.trim() === '') {
    return <EmptyState icon="people" title={t('search.prompt.title')} message={t('search.prompt.message')} />;
  }
  return (
    <GroupedList
      groups={[
        buildGroup(t('search.teams'), matchingTeams),
        buildGroup(t('search.players'), matchingPlayers),
      ]}
      getItemKey={(entry) => entry.id}
      renderItem={(entry) =>
        'uniforms' in entry ? <PlayerRow player={entry} teams={teams} /> : <TeamRow team={entry} />
      }
      ListEmptyComponent={
        <EmptyState
          icon="search"
          title={t('search.noResults.title')}
          message={t('search.noResults.message')}
        />
      }
    />
  );
});
