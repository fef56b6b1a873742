import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { joinDetails } from '@/lib/join-details';

import { SeasonRecordCard } from './season-record-card';
import { useActiveSeasons, useChampionships } from '../hooks';

/** The team's record in each active season, and its championships. */
export function TeamSeasons({ teamId }: { teamId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: activeSeasons } = useActiveSeasons(teamId);
  const { data: championships } = useChampionships(teamId);
  return (
    <>
      {activeSeasons?.map((season) => (
        <SeasonRecordCard key={season.id} season={season} teamId={teamId} />
      ))}
      {championships?.map((season) => (
        <Banner
          key={season.id}
          icon="trophy"
          title={t('team.champions', { season: season.name })}
          message={joinDetails(season.leagueName, season.divisionName)}
          onPress={() => navigation.navigate('Season', { seasonId: season.id })}
        />
      ))}
    </>
  );
}
