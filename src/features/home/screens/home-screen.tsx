import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  IconButton,
  QueryView,
  ScrollContent,
  Skeleton,
  SkeletonBlock,
  SkeletonRows,
  TabScreen,
  Wordmark,
} from '@/components/ui';
import { AlertBell, UnreadAlerts } from '@/features/alert';
import { useSession } from '@/features/auth';
import { TeamNotices } from '@/features/board';
import { SheetTasks } from '@/features/draft';
import { useOwnMemberships } from '@/features/membership';
import { OperatorConsoleCard, OperatorQueues } from '@/features/operator';
import { OwnSeasonStats } from '@/features/player';
import type { Membership } from '@domain/team/types';

import { NextGame } from '../components/next-game';
import { NoTeamCard } from '../components/no-team-card';
import { RecentResults } from '../components/recent-results';

const HOME_SKELETON = (
  <Skeleton className="gap-3">
    <SkeletonBlock className="h-[270px] rounded-hero" />
    <SkeletonBlock className="mt-3 h-4 w-1/3 rounded-full" />
    <SkeletonBlock className="h-[84px] rounded-card" />
    <SkeletonBlock className="mt-3 h-4 w-1/4 rounded-full" />
    <SkeletonRows rowCount={3} />
  </Skeleton>
);

function MemberHome({ memberships }: { memberships: Membership[] }): ReactElement {
  const teamIds = memberships.map((membership) => membership.teamId);
  return (
    <>
      <NextGame memberships={memberships} />
      <OperatorConsoleCard />
      <SheetTasks />
      <OwnSeasonStats />
      <TeamNotices teamIds={teamIds} />
      <UnreadAlerts />
      <RecentResults teamIds={teamIds} />
    </>
  );
}

function NoTeamHome(): ReactElement {
  const { isOperator } = useSession();
  return (
    <>
      {isOperator && <OperatorQueues />}
      <SheetTasks />
      {!isOperator && <NoTeamCard />}
      <UnreadAlerts />
      <RecentResults />
      {isOperator && <NoTeamCard />}
    </>
  );
}

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const membershipsQuery = useOwnMemberships();
  return (
    <TabScreen
      title={<Wordmark />}
      actions={
        <>
          <IconButton
            icon="search"
            label={t('common.search')}
            onPress={() => navigation.navigate('Search')}
          />
          <AlertBell />
        </>
      }
    >
      <ScrollContent onRefresh={() => queryClient.invalidateQueries()}>
        <QueryView query={membershipsQuery} skeleton={HOME_SKELETON}>
          {(memberships) =>
            memberships.length > 0 ? <MemberHome memberships={memberships} /> : <NoTeamHome />
          }
        </QueryView>
      </ScrollContent>
    </TabScreen>
  );
}
