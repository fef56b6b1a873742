import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui';

import { SeasonForm } from '../components/season-form';

export function NewSeasonScreen({
  route,
}: StaticScreenProps<{ leagueId: string; leagueName: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [seasonId] = useState(randomUUID);
  return (
    <Screen title={t('operator.season.create')} subtitle={route.params.leagueName}>
      <SeasonForm
        leagueId={route.params.leagueId}
        seasonId={seasonId}
        onSaved={() => navigation.dispatch(StackActions.replace('SeasonAdmin', { seasonId }))}
      />
    </Screen>
  );
}
