import { type ReactElement, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryView, Screen, SearchField } from '@/components/ui';
import { combineQueries } from '@/lib/query-state';

import { SearchResults } from '../components/search-results';
import { usePlayerDirectory, useTeamDirectory } from '../hooks';

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const deferredSearchText = useDeferredValue(searchText);
  const directories = combineQueries({ teams: useTeamDirectory(), players: usePlayerDirectory() });

  return (
    <Screen
      title={t('common.search')}
      headerContent={
        <View className="px-gutter pb-3">
          <SearchField
            autoFocus
            placeholder={t('search.placeholder')}
            value={searchText}
            onChange={setSearchText}
          />
        </View>
      }
    >
      <QueryView query={directories}>
        {({ teams, players }) => (
          <SearchResults teams={teams} players={players} searchText={deferredSearchText} />
        )}
      </QueryView>
    </Screen>
  );
}
