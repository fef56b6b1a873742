import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  List,
  QueryView,
  Skeleton,
  SkeletonBlock,
  SkeletonRows,
  TabScreen,
} from '@/components/ui';
import { useSession } from '@/features/auth';

import { LeagueSection } from '../components/league-section';
import { LEAGUE_END_THRESHOLD, useLeagues } from '../hooks';

const SKELETON = (
  <Skeleton>
    <SkeletonBlock className="mb-2 h-6 w-40 rounded-full" />
    <SkeletonRows rowCount={3} />
    <SkeletonRows rowCount={3} />
  </Skeleton>
);

export function LeaguesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isOperator } = useSession();
  const leaguesQuery = useLeagues();
  const consoleAction = {
    label: t('league.list.openConsole'),
    onPress: () => navigation.navigate('OperatorConsole'),
  };

  return (
    <TabScreen title={t('common.tabs.leagues')}>
      <QueryView query={leaguesQuery} skeleton={SKELETON}>
        {(leagues) => (
          <List
            query={leaguesQuery}
            data={leagues}
            onEndReachedThreshold={LEAGUE_END_THRESHOLD}
            keyExtractor={(league) => league.id}
            renderItem={({ item }) => <LeagueSection league={item} />}
            ListEmptyComponent={
              <EmptyState
                icon="trophy"
                title={t('league.list.emptyTitle')}
                message={t(isOperator ? 'operator.console.emptyMessage' : 'league.list.emptyMessage')}
                action={isOperator ? consoleAction : undefined}
              />
            }
          />
        )}
      </QueryView>
    </TabScreen>
  );
}
