import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, EmptyState, FloatingButton, List, ListRow, QueryView, Screen } from '@/components/ui';
import { LEAGUE_END_THRESHOLD, useLeagues } from '@/features/league';
import { useDisclosure } from '@/lib/use-disclosure';
import type { League } from '@domain/season/types';

import { LeagueSection } from '../components/league-section';
import { LeagueSheet } from '../components/league-sheet';
import { QueueTiles } from '../components/queue-tiles';
import { useQueueCounts } from '../hooks';

function OperatorsLink(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card className="mt-1">
      <ListRow
        icon="key-outline"
        title={t('operator.console.operators')}
        subtitle={t('operator.console.operatorsDetail')}
        onPress={() => navigation.navigate('Operators')}
      />
    </Card>
  );
}

export function OperatorConsoleScreen(): ReactElement {
  const { t } = useTranslation();
  const counts = useQueueCounts();
  const leagues = useLeagues();
  const newLeagueSheet = useDisclosure();
  const [renamedLeague, setRenamedLeague] = useState<League | null>(null);

  return (
    <Screen
      title={t('operator.console.title')}
      headerContent={
        <View className="px-gutter pb-4 pt-1">
          <QueueTiles counts={counts.data} />
        </View>
      }
    >
      <QueryView query={leagues}>
        {(data) => (
          <>
            <List
              data={data}
              query={{ ...leagues, refetch: () => Promise.all([leagues.refetch(), counts.refetch()]) }}
              hasFloatingButton
              onEndReachedThreshold={LEAGUE_END_THRESHOLD}
              keyExtractor={(league) => league.id}
              ListHeaderComponent={OperatorsLink}
              ListEmptyComponent={
                <EmptyState
                  icon="trophy"
                  title={t('league.list.emptyTitle')}
                  message={t('operator.console.emptyMessage')}
                />
              }
              renderItem={({ item }) => (
                <View className="pt-section">
                  <LeagueSection league={item} onRename={() => setRenamedLeague(item)} />
                </View>
              )}
            />
            <FloatingButton label={t('operator.league.create')} onPress={newLeagueSheet.open} />
          </>
        )}
      </QueryView>
      {newLeagueSheet.isOpen && <LeagueSheet onClose={newLeagueSheet.close} />}
      {renamedLeague && <LeagueSheet league={renamedLeague} onClose={() => setRenamedLeague(null)} />}
    </Screen>
  );
}
