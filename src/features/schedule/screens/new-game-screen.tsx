import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, DiscardGuard, FormContent } from '@/components/ui';
import { showSuccessToast } from '@/lib/toast';
import { useCallable } from '@/lib/use-callable';
import { useSchemaForm } from '@/lib/use-schema-form';
import { createGamesCallable } from '@domain/schedule/callables';
import { buildGameSlot, gameFormSchema } from '@domain/schedule/form-schemas';

import { GameFields } from '../components/game-fields';
import { SaveGameFooter } from '../components/save-game-footer';
import { SchedulingScreen } from '../components/scheduling-screen';
import { buildDefaultSlot } from '../default-slot';
import type { SeasonWithTeams } from '../hooks';
import type { PlannedGame } from '../use-conflict-check';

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

  function validateForm(onValid: (game: PlannedGame) => void): Promise<void> {
    return form.handleSubmit(({ homeTeamId, awayTeamId, ...slot }) => {
      const [homeTeam, awayTeam] = [homeTeamId, awayTeamId].map((id) => teams.find((team) => team.id === id));
      if (homeTeam && awayTeam) onValid({ ...slot, id: gameId, homeTeam, awayTeam });
      else
        form.setError(homeTeam ? 'awayTeamId' : 'homeTeamId', { message: t('common.validation.required') });
    })();
  }

  function saveGame({ id, homeTeam, awayTeam, ...slot }: PlannedGame): void {
    const game = { id, homeTeamId: homeTeam.id, awayTeamId: awayTeam.id, ...buildGameSlot(slot) };
    createGames.mutate({ seasonId: season.id, games: [game] }, { onSuccess: handleSaved });
  }

  return (
    <FormContent
      footer={
        <SaveGameFooter
          label={t('schedule.newGame.submit')}
          saveMutation={createGames}
          validateForm={validateForm}
          onSave={saveGame}
        />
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
