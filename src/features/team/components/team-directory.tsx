import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState, GroupedList, Section } from '@/components/ui';
import { TeamRow, useMatchingTeams } from '@/features/search';
import type { TeamEntry } from '@domain/search/types';
import type { Membership } from '@domain/team/types';

import { OwnTeamCard } from './own-team-card';

type Props = { teams: TeamEntry[]; memberships: Membership[]; searchText: string; onRefresh(): unknown };

export function TeamDirectory({ teams, memberships, searchText, onRefresh }: Props): ReactElement {
  const { t } = useTranslation();
  const matchingTeams = useMatchingTeams(teams, searchText);
  const isSearching = searchText.trim() !== '';

  const ownTeams = (
    <View className="pb-5 pt-1">
      <Section title={t('team.list.ownTeams')}>
        {memberships.map((membership) => (
          <OwnTeamCard key={`${membership.id}/${membership.status}`} membership={membership} />
        ))}
      </Section>
    </View>
  );
  const emptyState = isSearching ? (
    <EmptyState icon="search" title={t('search.noResults.title')} message={t('search.noResults.message')} />
  ) : (
    <EmptyState icon="shield" title={t('team.list.emptyTitle')} message={t('team.list.emptyMessage')} />
  );

  return (
    <GroupedList
      hasFloatingButton
      query={{ refetch: onRefresh }}
      groups={[
        {
          title: t(isSearching ? 'team.list.searchResults' : 'team.list.allTeams'),
          caption: t('league.list.teamCount', { count: matchingTeams.length }),
          items: matchingTeams,
        },
      ]}
      getItemKey={(team) => team.id}
      renderItem={(team) => <TeamRow team={team} />}
      ListHeaderComponent={isSearching || memberships.length === 0 ? null : ownTeams}
      ListEmptyComponent={emptyState}
    />
  );
}
