import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, QueryView, RowGroup, Section, SectionSkeleton } from '@/components/ui';
import { useLeagueSeasons } from '@/features/league';
import { formatSeasonDates, formatSeasonName, SeasonStatusBadge } from '@/features/season';
import { joinDetails } from '@/lib/join-details';
import type { League, Season } from '@domain/season/types';

function SeasonRow({ season }: { season: Season }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = formatSeasonName(season);
  const subtitle = joinDetails(
    t('league.list.teamCount', { count: season.teamIds.length }),
    formatSeasonDates(season, 'monthDay'),
  );
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      accessibilityLabel={`${title}, ${joinDetails(subtitle, !season.active && t('league.list.ended'))}`}
      trailing={<SeasonStatusBadge isActive={season.active} />}
      onPress={() => navigation.navigate('SeasonAdmin', { seasonId: season.id })}
    />
  );
}

type Props = { league: League; onRename(): void };

export function LeagueSection({ league, onRename }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useLeagueSeasons(league.id);
  return (
    <Section title={league.name} caption={t('operator.league.rename')} onCaptionPress={onRename}>
      <QueryView isCompact query={query} skeleton={<SectionSkeleton rowCount={3} />}>
        {(seasons) => (
          <RowGroup>
            {seasons.map((season) => (
              <SeasonRow key={season.id} season={season} />
            ))}
            {query.hasMore && (
              <ListRow
                icon="chevron-down"
                title={t('operator.console.moreSeasons')}
                hasChevron={false}
                onPress={query.loadMore}
              />
            )}
            <ListRow
              icon="add-circle-outline"
              title={t('operator.season.create')}
              accessibilityLabel={`${league.name}, ${t('operator.season.create')}`}
              hasChevron={false}
              onPress={() =>
                navigation.navigate('NewSeason', { leagueId: league.id, leagueName: league.name })
              }
            />
          </RowGroup>
        )}
      </QueryView>
    </Section>
  );
}
