import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { joinDetails } from '@/lib/join-details';

import { SeasonRecordCard } from './season-record-card';
import { useActiveSeasons, useChampionships } from '../hooks';

/** The team's record in each active season. */
export function SeasonRecords({ teamId }: { teamId: string }): ReactElement[] {
  const { data: activeSeasons = [] } = useActiveSeasons(teamId);
  return activeSeasons.map((season) => <SeasonRecordCard key={season.id} season={season} teamId={teamId} />);
}

export function Championships({ teamId }: { teamId: string }): ReactElement[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: championships = [] } = useChampionships(teamId);
  return championships.map((season) => (
    <Banner
      key={season.id}
      icon="trophy"
      title={t('team.champions', { season: season.name })}
      message={joinDetails(season.leagueName, season.divisionName)}
      onPress={() => navigation.navigate('Season', { seasonId: season.id })}
    />
  ));
}
