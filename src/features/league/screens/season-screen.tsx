import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, QueryView, Screen, Tabs } from '@/components/ui';
import { useSession } from '@/features/auth';
import { BracketTab } from '@/features/playoff';
import { formatSeasonName, useSeason, useStandings } from '@/features/season';
import { showErrorToast } from '@/lib/toast';
import { useDisclosure } from '@/lib/use-disclosure';
import { useServices } from '@/services/services';
import type { Season } from '@domain/season/types';

import { LeadersTab } from '../components/leaders-tab';
import { ScheduleTab } from '../components/schedule-tab';
import { SeasonPickerSheet } from '../components/season-picker-sheet';
import { StandingsSkeleton } from '../components/standings-skeleton';
import { StandingsTab } from '../components/standings-tab';
import { formatStandingsText } from '../format-standings-text';

type SeasonTab = 'standings' | 'schedule' | 'leaders';

type Props = StaticScreenProps<{ seasonId: string; tab?: SeasonTab }>;

export function SeasonScreen({ route: { params } }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { shareSheet } = useServices();
  const { isOperator } = useSession();
  const { tab = 'standings' } = params;
  const picker = useDisclosure();
  const seasonQuery = useSeason(params.seasonId);
  const standingsQuery = useStandings(params.seasonId);
  const { data: season } = seasonQuery;
  const { data: standings } = standingsQuery;

  function selectTab(nextTab: SeasonTab): void {
    navigation.navigate('Season', { ...params, tab: nextTab });
  }

  function renderTab(loadedSeason: Season): ReactElement {
    if (tab === 'schedule') return <ScheduleTab key={loadedSeason.id} season={loadedSeason} />;
    if (tab === 'leaders') return <LeadersTab seasonId={loadedSeason.id} />;
    return (
      <QueryView key={loadedSeason.id} query={standingsQuery} skeleton={<StandingsSkeleton />}>
        {(loadedStandings) =>
          loadedSeason.bracket ? (
            <BracketTab season={loadedSeason} bracket={loadedSeason.bracket} standings={loadedStandings} />
          ) : (
            <StandingsTab
              season={loadedSeason}
              standings={loadedStandings}
              onRefresh={standingsQuery.refetch}
              onOpenSchedule={() => selectTab('schedule')}
            />
          )
        }
      </QueryView>
    );
  }

  const shareButton = season && standings && (
    <IconButton
      icon="share-outline"
      label={t('common.share')}
      onPress={() => shareSheet.shareText(formatStandingsText(season, standings)).catch(showErrorToast)}
    />
  );

  const tabBar = (
    <View className="flex-row items-center justify-between pr-gutter">
      <Tabs
        options={[
          { value: 'standings', label: t(season?.bracket ? 'league.tabs.bracket' : 'league.tabs.standings') },
          { value: 'schedule', label: t('league.tabs.schedule') },
          { value: 'leaders', label: t('league.tabs.leaders') },
        ]}
        value={tab}
        onChange={selectTab}
      />
      {isOperator && (
        <IconButton
          variant="plain"
          color="secondary"
          icon="settings-outline"
          label={t('league.manageSeason')}
          onPress={() => navigation.navigate('SeasonAdmin', { seasonId: params.seasonId })}
        />
      )}
    </View>
  );

  return (
    <Screen
      title={season?.leagueName ?? t('common.tabs.leagues')}
      subtitle={season ? formatSeasonName(season) : undefined}
      onTitlePress={season ? picker.open : undefined}
      action={shareButton}
      headerContent={season !== null && tabBar}
    >
      <QueryView query={seasonQuery} skeleton={<StandingsSkeleton />}>
        {renderTab}
      </QueryView>
      {picker.isOpen && season && (
        <SeasonPickerSheet
          leagueId={season.leagueId}
          selectedSeasonId={season.id}
          onSelect={(seasonId) => navigation.navigate('Season', { seasonId, tab })}
          onClose={picker.close}
        />
      )}
    </Screen>
  );
}
