import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, ChoiceField, FormSheet, TextField } from '@/components/ui';
import { useSeason } from '@/features/season';
import { showSuccessToast } from '@/lib/toast';
import { useCallable } from '@/lib/use-callable';
import { useSchemaForm } from '@/lib/use-schema-form';
import type { Game } from '@domain/game/types';
import { recordForfeitCallable } from '@domain/sheet/callables';
import { gameNoteSchema } from '@domain/sheet/schemas';

const forfeitFormSchema = z.object({ side: z.enum(['home', 'away', 'both']), reason: gameNoteSchema });

export function ForfeitSheet({ game, onClose }: { game: Game; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const isPlayoffGame = useSeason(game.seasonId).data?.format === 'knockout';
  const form = useSchemaForm(forfeitFormSchema, { reason: '' });
  const recordForfeit = useCallable(recordForfeitCallable, {
    onSuccess: () => {
      showSuccessToast(t('review.forfeitSheet.success'));
      onClose();
    },
  });

  const teamIdsBySide = { home: [game.homeTeamId], away: [game.awayTeamId], both: game.teamIds };
  const sideOptions = [
    { value: 'home', label: game.homeTeam.name },
    { value: 'away', label: game.awayTeam.name },
    ...(isPlayoffGame ? [] : [{ value: 'both', label: t('review.forfeitSheet.bothTeams') }]),
  ];
  const submitForm = form.handleSubmit(({ side, reason }) =>
    recordForfeit.mutate({ gameId: game.id, forfeitedTeamIds: teamIdsBySide[side], reason }),
  );

  return (
    <FormSheet
      title={t('review.actions.forfeit')}
      message={t('review.forfeitSheet.message')}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
    >
      <ChoiceField
        control={form.control}
        name="side"
        label={t('review.forfeitSheet.team')}
        options={sideOptions}
      />
      <TextField
        control={form.control}
        name="reason"
        label={t('review.forfeitSheet.reason')}
        hint={t('review.forfeitSheet.reasonHint')}
        returnKeyType="done"
      />
      <Button
        variant="danger"
        label={t('review.forfeitSheet.confirm')}
        isLoading={recordForfeit.isPending}
        onPress={submitForm}
      />
    </FormSheet>
  );
}
