import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Card, Icon, IdentityGradient, Text, Touchable } from '@/components/ui';
import { formatSeasonDates, formatSeasonName, useStandings } from '@/features/season';
import { joinDetails } from '@/lib/join-details';
import type { Season } from '@domain/season/types';

import { DivisionPreview } from './division-preview';

type Props = { season: Season; ownTeamIds: string[] };

export function DivisionCard({ season, ownTeamIds }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: standings } = useStandings(season.id);
  const ownTeamId = season.teamIds.find((teamId) => ownTeamIds.includes(teamId));
  const dateRange = formatSeasonDates(season, 'monthDay');

  return (
    <Touchable
      label={joinDetails(season.leagueName, formatSeasonName(season), ownTeamId && t('league.myTeam'))}
      onPress={() => navigation.navigate('Season', { seasonId: season.id })}
    >
      <Card>
        <View className="flex-row items-center gap-2 px-4 py-3.5">
          {ownTeamId !== undefined && season.active && <IdentityGradient leftId={ownTeamId} />}
          <View className="flex-1 gap-0.5">
            <Text variant="section" numberOfLines={2}>
              {season.divisionName ?? t('playoff.regularSeason')}
            </Text>
            <Text variant="caption" color="secondary">
              {joinDetails(t('league.list.teamCount', { count: season.teamIds.length }), dateRange)}
            </Text>
          </View>
          {ownTeamId !== undefined && <Badge tone="accent" label={t('league.myTeam')} />}
          <Icon name="chevron-forward" size={16} color="tertiary" />
        </View>
        {standings && <DivisionPreview season={season} standings={standings} ownTeamIds={ownTeamIds} />}
      </Card>
    </Touchable>
  );
}
