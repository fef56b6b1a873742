import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, DiscardGuard, ErrorBanner, FormContent } from '@/components/ui';
import { showSuccessToast } from '@/lib/toast';
import { useCallable } from '@/lib/use-callable';
import { useSchemaForm } from '@/lib/use-schema-form';
import { createGamesCallable } from '@domain/schedule/callables';
import { buildGameSlot, gameFormSchema } from '@domain/schedule/form-schemas';

import { GameFields } from '../components/game-fields';
import { SchedulingScreen } from '../components/scheduling-screen';
import { buildDefaultSlot } from '../default-slot';
import type { SeasonWithTeams } from '../hooks';

function NewGameForm({ season, teams }: SeasonWithTeams): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [gameId] = useState(randomUUID);
  const createGames = useCallable(createGamesCallable, { meta: { isErrorShownInline: true } });
  const form = useSchemaForm(gameFormSchema, { homeTeamId: '', awayTeamId: '', ...buildDefaultSlot(season) });

  function handleSaved(): void {
    showSuccessToast(t('schedule.saved', { count: 1 }));
    navigation.goBack();
  }

  const submitForm = form.handleSubmit(({ homeTeamId, awayTeamId, ...slot }) =>
    createGames.mutate(
      { seasonId: season.id, games: [{ id: gameId, homeTeamId, awayTeamId, ...buildGameSlot(slot) }] },
      { onSuccess: handleSaved },
    ),
  );

  return (
    <FormContent
      footer={
        <>
          <ErrorBanner error={createGames.error} />
          <Button
            label={t('schedule.newGame.submit')}
            isLoading={createGames.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <GameFields control={form.control} season={season} teams={teams} />
      <Banner tone="info" icon="notifications" message={t('schedule.newGame.notice')} />
      <DiscardGuard hasUnsavedChanges={form.formState.isDirty && !createGames.isSuccess} />
    </FormContent>
  );
}

export function NewGameScreen({ route }: StaticScreenProps<{ seasonId: string }>): ReactElement {
  const { t } = useTranslation();
  return (
    <SchedulingScreen title={t('schedule.newGame.title')} seasonId={route.params.seasonId}>
      {(data) => <NewGameForm {...data} />}
    </SchedulingScreen>
  );
}
