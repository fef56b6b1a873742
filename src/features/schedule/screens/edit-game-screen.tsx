import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  DiscardGuard,
  EmptyState,
  FormContent,
  IconButton,
  QueryView,
  Screen,
  ScrollContent,
} from '@/components/ui';
import { useGame } from '@/features/game';
import { useSeason } from '@/features/season';
import { showSuccessToast } from '@/lib/toast';
import { useCallable } from '@/lib/use-callable';
import { useSchemaForm } from '@/lib/use-schema-form';
import type { Game } from '@domain/game/types';
import { moveGameCallable } from '@domain/schedule/callables';
import { buildGameSlot, slotFormSchema } from '@domain/schedule/form-schemas';
import { formatSeoulTime, getSeoulDate } from '@domain/time/seoul-time';

import { CancelGameButton } from '../components/cancel-game-button';
import { MatchupCard } from '../components/matchup-card';
import { SaveGameFooter } from '../components/save-game-footer';
import { FORM_SKELETON } from '../components/scheduling-screen';
import { SLOT_FIELD_NAMES, SlotFields } from '../components/slot-fields';
import type { PlannedGame } from '../use-conflict-check';

function MoveGameForm({ game }: { game: Game }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const moveGame = useCallable(moveGameCallable, { meta: { isErrorShownInline: true } });
  const isRegularSeason = useSeason(game.seasonId).data?.format === 'league';
  const isScheduled = game.status === 'scheduled';
  const form = useSchemaForm(slotFormSchema, {
    date: getSeoulDate(game.startsAt),
    time: formatSeoulTime(game.startsAt, 'time', 'en'),
    rink: game.rink,
  });
  const { isDirty } = form.formState;

  function handleSaved(): void {
    showSuccessToast(t('schedule.editGame.moved'));
    navigation.goBack();
  }

  function validateForm(onValid: (movedGame: PlannedGame) => void): Promise<void> {
    return form.handleSubmit((slot) => onValid({ ...game, ...slot }))();
  }

  function saveGame(movedGame: PlannedGame): void {
    moveGame.mutate({ gameId: game.id, ...buildGameSlot(movedGame) }, { onSuccess: handleSaved });
  }

  return (
    <FormContent
      footer={
        <SaveGameFooter
          label={t('schedule.editGame.submit')}
          isDisabled={!isDirty}
          saveMutation={moveGame}
          validateForm={validateForm}
          onSave={saveGame}
        />
      }
    >
      <MatchupCard game={game} />
      <SlotFields control={form.control} names={SLOT_FIELD_NAMES} seasonId={game.seasonId} />
      <Banner
        tone="info"
        icon="notifications"
        message={t(isScheduled ? 'schedule.editGame.scheduledNotice' : 'schedule.editGame.playedNotice')}
      />
      {isScheduled && isRegularSeason && <CancelGameButton game={game} />}
      <DiscardGuard hasUnsavedChanges={isDirty && !moveGame.isSuccess} />
    </FormContent>
  );
}

function CancelledGame({ game }: { game: Game }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollContent>
      <MatchupCard game={game} />
      <EmptyState
        icon="close"
        title={t('schedule.cancelled.title')}
        message={t('schedule.cancelled.message')}
        action={{
          label: t('schedule.newGame.title'),
          onPress: () => navigation.navigate('NewGame', { seasonId: game.seasonId }),
        }}
      />
    </ScrollContent>
  );
}

export function EditGameScreen({ route }: StaticScreenProps<{ gameId: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { gameId } = route.params;
  const query = useGame(gameId);
  return (
    <Screen
      title={t('schedule.editGame.title')}
      action={
        <IconButton
          icon="reader-outline"
          label={t('schedule.editGame.openGame')}
          onPress={() => navigation.navigate('Game', { gameId })}
        />
      }
    >
      <QueryView query={query} skeleton={FORM_SKELETON}>
        {(game) =>
          game.status === 'cancelled' ? <CancelledGame game={game} /> : <MoveGameForm game={game} />
        }
      </QueryView>
    </Screen>
  );
}
