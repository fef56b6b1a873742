import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Icon, Skeleton, SkeletonBlock, TeamLogo, Text } from '@/components/ui';
import { RecentForm } from '@/features/game';
import type { Team } from '@domain/team/types';

import { useRecentForm } from '../game-hooks';
import { useChampionships } from '../hooks';

const MAX_PAGE_TITLE_LENGTH = 10;

export function TeamHero({ team }: { team: Team }): ReactElement {
  const { t } = useTranslation();
  const outcomes = useRecentForm(team.id);
  const latestChampionship = useChampionships(team.id).data?.[0];

  return (
    <View className="flex-row items-center gap-4 px-gutter pb-2">
      <TeamLogo team={team} size={80} />
      <View className="flex-1 gap-1">
        <Text role="heading" variant={team.name.length > MAX_PAGE_TITLE_LENGTH ? 'header' : 'pageTitle'}>
          {team.name}
        </Text>
        {latestChampionship && (
          <View className="flex-row items-center gap-1.5 pb-0.5">
            <Icon name="trophy" size={14} color="accent" />
            <Text variant="label" color="accent" numberOfLines={1} className="shrink">
              {t('team.champions', { season: latestChampionship.name })}
            </Text>
          </View>
        )}
        <View className="flex-row flex-wrap items-center gap-2">
          {team.archivedAt === null && <Badge label={t('team.memberCount', { count: team.memberCount })} />}
          <RecentForm outcomes={outcomes} />
        </View>
      </View>
    </View>
  );
}

export function TeamHeroSkeleton(): ReactElement {
  return (
    <Skeleton className="flex-row items-center gap-4 px-gutter pb-control">
      <SkeletonBlock className="h-20 w-20 rounded-full" />
      <View className="flex-1 gap-3">
        <SkeletonBlock className="h-6 w-3/4 rounded-full" />
        <SkeletonBlock className="h-4 w-1/2 rounded-full" />
      </View>
    </Skeleton>
  );
}
