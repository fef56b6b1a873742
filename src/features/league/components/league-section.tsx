import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, EmptyState, QueryView, Text } from '@/components/ui';
import { useDisclosure } from '@/lib/use-disclosure';
import type { League, Season } from '@domain/season/types';

import { SeasonGroupSection } from './season-group-section';
import { SeasonPickerSheet } from './season-picker-sheet';
import { SeasonsSkeleton } from './seasons-skeleton';
import { useLeagueSeasons } from '../hooks';
import { groupSeasonsByName } from '../season-groups';

const MIN_VISIBLE_GROUP_COUNT = 2;

function RecentSeasons({ seasons }: { seasons: Season[] }): ReactElement {
  const { t } = useTranslation();
  const groups = groupSeasonsByName(seasons).filter(
    (group, index) => group.isActive || index < MIN_VISIBLE_GROUP_COUNT,
  );
  if (groups.length === 0) {
    return (
      <Card>
        <EmptyState
          icon="calendar"
          title={t('league.list.noSeasonsTitle')}
          message={t('league.list.noSeasonsMessage')}
        />
      </Card>
    );
  }
  return (
    <View className="gap-5">
      {groups.map((group) => (
        <SeasonGroupSection key={group.name} group={group} />
      ))}
    </View>
  );
}

/** A league with its active and latest seasons. The picker has the rest. */
export function LeagueSection({ league }: { league: League }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const seasonsQuery = useLeagueSeasons(league.id);
  const picker = useDisclosure();

  return (
    <View className="gap-1.5 pb-section">
      <View className="min-h-touch flex-row items-center">
        <Text role="heading" variant="title" className="flex-1">
          {league.name}
        </Text>
        {Boolean(seasonsQuery.data?.length) && (
          <Button
            variant="ghost"
            size="compact"
            label={t('league.list.allSeasons')}
            accessibilityLabel={`${league.name}, ${t('league.list.allSeasons')}`}
            onPress={picker.open}
            className="-mr-4"
          />
        )}
      </View>
      <QueryView isCompact query={seasonsQuery} skeleton={<SeasonsSkeleton />}>
        {(seasons) => <RecentSeasons seasons={seasons} />}
      </QueryView>
      {picker.isOpen && (
        <SeasonPickerSheet
          leagueId={league.id}
          onSelect={(seasonId) => navigation.navigate('Season', { seasonId })}
          onClose={picker.close}
        />
      )}
    </View>
  );
}
