import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView, Screen } from '@/components/ui';
import { useSeasonWithTeams } from '@/features/schedule';

import { SeasonForm } from '../components/season-form';

export function EditSeasonScreen({ route }: StaticScreenProps<{ seasonId: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useSeasonWithTeams(route.params.seasonId);
  return (
    <Screen title={t('operator.season.edit')} subtitle={query.data?.season.leagueName}>
      <QueryView query={query}>
        {(saved) => (
          <SeasonForm
            leagueId={saved.season.leagueId}
            seasonId={saved.season.id}
            saved={saved}
            onSaved={navigation.goBack}
          />
        )}
      </QueryView>
    </Screen>
  );
}
