import { type ReactElement, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipBar, QueryView, SearchField, Skeleton, SkeletonBlock, SkeletonRows } from '@/components/ui';
import { useLeaderboard } from '@/features/season';
import { type Ranking, RANKINGS } from '@domain/leaders/rank-players';

import { LeadersList } from './leaders-list';

const SKELETON = (
  <Skeleton>
    <SkeletonBlock className="h-[106px] rounded-card" />
    <SkeletonRows />
  </Skeleton>
);

export function LeadersTab({ seasonId }: { seasonId: string }): ReactElement {
  const { t } = useTranslation();
  const leaderboardQuery = useLeaderboard(seasonId);
  const [ranking, setRanking] = useState<Ranking>('points');
  const [searchText, setSearchText] = useState('');
  const deferredSearchText = useDeferredValue(searchText.trim());

  return (
    <>
      <View className="gap-2 pt-2.5">
        <ChipBar
          options={RANKINGS.map((value) => ({ value, label: t(`league.leaders.rankings.${value}`) }))}
          value={ranking}
          onChange={setRanking}
        />
        <View className="px-gutter pb-1">
          <SearchField placeholder={t('league.leaders.search')} value={searchText} onChange={setSearchText} />
        </View>
      </View>
      <QueryView query={leaderboardQuery} skeleton={SKELETON}>
        {(leaderboard) => (
          <LeadersList
            leaderboard={leaderboard}
            ranking={ranking}
            searchText={deferredSearchText}
            onRefresh={leaderboardQuery.refetch}
          />
        )}
      </QueryView>
    </>
  );
}
