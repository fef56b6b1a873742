import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionBar, Banner, Button } from '@/components/ui';
import type { SheetRevision } from '@/features/game';
import { showSuccessToast } from '@/lib/toast';
import { useCallable } from '@/lib/use-callable';
import { useDisclosure } from '@/lib/use-disclosure';
import type { Game } from '@domain/game/types';
import { publishGameCallable, returnGameSheetCallable } from '@domain/sheet/callables';
import { isPhotosOnly } from '@domain/sheet/score';

import { PublishSheet } from './publish-sheet';
import { ReturnSheet } from './return-sheet';

type Props = { game: Game; sheet: SheetRevision; onEdit(): void };

/** Publishes or returns the revision on screen. The server refuses either once the game has another. */
export function ReviewActions({ game, sheet, onEdit }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const publishSheet = useDisclosure();
  const returnSheet = useDisclosure();

  function finishReview(message: string): void {
    showSuccessToast(message);
    navigation.goBack();
  }

  const publishGame = useCallable(publishGameCallable);
  const returnGameSheet = useCallable(returnGameSheetCallable);
  const revision = { gameId: game.id, sheetId: sheet.id };
  const isOwnDecision = [publishGame, returnGameSheet].some(
    ({ isPending, isSuccess }) => isPending || isSuccess,
  );

  if (game.status !== 'awaiting_review' && !isOwnDecision) {
    return (
      <ActionBar>
        <Banner
          tone="info"
          icon="checkmark-done"
          message={t(game.status === 'final' ? 'review.alreadyPublished' : 'review.alreadyReturned')}
          onPress={() => navigation.navigate('Game', { gameId: game.id })}
        />
      </ActionBar>
    );
  }
  return (
    <ActionBar>
      <View className="flex-row gap-2">
        <Button
          variant="secondary"
          label={t('review.return')}
          onPress={returnSheet.open}
          className="flex-1"
        />
        {isPhotosOnly(sheet.content) ? (
          <Button label={t('review.transcribe')} onPress={onEdit} className="flex-[2]" />
        ) : (
          <Button label={t('review.publish')} onPress={publishSheet.open} className="flex-[2]" />
        )}
      </View>
      {publishSheet.isOpen && (
        <PublishSheet
          game={game}
          content={sheet.content}
          isLoading={publishGame.isPending}
          onConfirm={() =>
            publishGame.mutate(revision, { onSuccess: () => finishReview(t('review.publishSheet.success')) })
          }
          onClose={publishSheet.close}
        />
      )}
      <ReturnSheet
        isOpen={returnSheet.isOpen}
        isLoading={returnGameSheet.isPending}
        isDecided={isOwnDecision}
        onSubmit={(note) =>
          returnGameSheet.mutate(
            { ...revision, note },
            { onSuccess: () => finishReview(t('review.returnSheet.success')) },
          )
        }
        onClose={returnSheet.close}
      />
    </ActionBar>
  );
}
