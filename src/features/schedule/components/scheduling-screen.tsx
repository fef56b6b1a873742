import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryView, Screen, Skeleton, SkeletonBlock } from '@/components/ui';
import { formatSeasonName } from '@/features/season';

import { type SeasonWithTeams, useSeasonWithTeams } from '../hooks';

export const FORM_SKELETON = (
  <Skeleton className="gap-11 px-gutter pt-11">
    <SkeletonBlock className="h-control rounded-control" />
    <SkeletonBlock className="h-control rounded-control" />
    <SkeletonBlock className="h-control rounded-control" />
  </Skeleton>
);

type Props = { title: string; seasonId: string; children(data: SeasonWithTeams): ReactNode };

/** The frame of a screen that adds games. It renders `children` once the season has two teams. */
export function SchedulingScreen({ title, seasonId, children }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useSeasonWithTeams(seasonId);
  const teamsRequiredState = (
    <EmptyState
      icon="shield"
      title={t('schedule.teamsRequired.title')}
      message={t('schedule.teamsRequired.message')}
      action={{
        label: t('schedule.teamsRequired.action'),
        onPress: () => navigation.navigate('EditSeason', { seasonId }),
      }}
    />
  );
  return (
    <Screen title={title} subtitle={query.data ? formatSeasonName(query.data.season) : undefined}>
      <QueryView query={query} skeleton={FORM_SKELETON}>
        {(data) => (data.teams.length < 2 ? teamsRequiredState : children(data))}
      </QueryView>
    </Screen>
  );
}
