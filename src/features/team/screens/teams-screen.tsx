import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FloatingButton, QueryView, SearchField, TabScreen } from '@/components/ui';
import { useTeamDirectory } from '@/features/search';
import { combineQueries } from '@/lib/query-state';

import { TeamDirectory } from '../components/team-directory';
import { useCurrentMemberships } from '../membership-hooks';

export function TeamsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const query = combineQueries({ teams: useTeamDirectory(), memberships: useCurrentMemberships() });

  return (
    <TabScreen
      title={t('common.tabs.teams')}
      headerContent={
        <View className="px-gutter pb-3">
          <SearchField
            placeholder={t('team.list.searchPlaceholder')}
            value={searchText}
            onChange={setSearchText}
          />
        </View>
      }
    >
      <QueryView query={query}>
        {(data) => <TeamDirectory {...data} searchText={searchText} onRefresh={query.refetch} />}
      </QueryView>
      <FloatingButton label={t('team.list.create')} onPress={() => navigation.navigate('CreateTeam')} />
    </TabScreen>
  );
}
