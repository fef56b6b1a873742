import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet } from '@/components/ui';
import { useCallable } from '@/lib/use-callable';
import { useDisclosure } from '@/lib/use-disclosure';
import type { Game } from '@domain/game/types';
import { cancelGameCallable } from '@domain/schedule/callables';

export function CancelGameButton({ game }: { game: Game }): ReactElement {
  const { t } = useTranslation();
  const confirmation = useDisclosure();
  const cancelGame = useCallable(cancelGameCallable);
  return (
    <>
      <Button
        variant="danger"
        icon="close-circle-outline"
        label={t('schedule.cancel.action')}
        onPress={confirmation.open}
      />
      {confirmation.isOpen && (
        <ConfirmSheet
          isDestructive
          title={t('schedule.cancel.title')}
          message={t('schedule.cancel.message', { home: game.homeTeam.name, away: game.awayTeam.name })}
          confirmLabel={t('schedule.cancel.action')}
          cancelLabel={t('schedule.cancel.keep')}
          isLoading={cancelGame.isPending}
          onConfirm={() => cancelGame.mutate({ gameId: game.id }, { onSuccess: confirmation.close })}
          onClose={confirmation.close}
        />
      )}
    </>
  );
}
