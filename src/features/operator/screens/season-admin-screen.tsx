import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, QueryView, Screen, Skeleton, SkeletonBlock, Tabs } from '@/components/ui';
import { SkeletonGameRows } from '@/features/game';
import { useSeasonWithTeams } from '@/features/schedule';
import { formatSeasonName } from '@/features/season';
import { joinDetails } from '@/lib/join-details';
import type { Season } from '@domain/season/types';

import { AdjustmentsTab } from '../components/adjustments-tab';
import { GamesTab } from '../components/games-tab';
import { SeasonTab } from '../components/season-tab';

const TAB_COMPONENTS = { games: GamesTab, adjustments: AdjustmentsTab, season: SeasonTab };
type TabName = keyof typeof TAB_COMPONENTS;

const TAB_NAMES_BY_FORMAT: Record<Season['format'], TabName[]> = {
  league: ['games', 'adjustments', 'season'],
  knockout: ['games', 'season'],
};

const SKELETON = (
  <Skeleton>
    <SkeletonBlock className="h-[92px] rounded-card" />
    <SkeletonBlock className="h-11 rounded-control" />
    <SkeletonGameRows rowCount={3} />
  </Skeleton>
);

export function SeasonAdminScreen({ route }: StaticScreenProps<{ seasonId: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { seasonId } = route.params;
  const query = useSeasonWithTeams(seasonId);
  const season = query.data?.season;
  const [tabName, setTabName] = useState<TabName>('games');
  const TabContent = TAB_COMPONENTS[tabName];
  const tabOptions = TAB_NAMES_BY_FORMAT[season?.format ?? 'league'].map((value) => ({
    value,
    label: t(`operator.admin.tabs.${value}`),
  }));

  return (
    <Screen
      title={t('league.manageSeason')}
      subtitle={season && joinDetails(formatSeasonName(season), season.leagueName)}
      action={
        <IconButton
          icon="podium-outline"
          label={t('operator.admin.openSeason')}
          onPress={() => navigation.navigate('Season', { seasonId })}
        />
      }
      headerContent={<Tabs options={tabOptions} value={tabName} onChange={setTabName} />}
    >
      <QueryView query={query} skeleton={SKELETON}>
        {(data) => <TabContent {...data} />}
      </QueryView>
    </Screen>
  );
}
