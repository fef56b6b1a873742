import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  IconButton,
  QueryView,
  Screen,
  ScrollContent,
  Skeleton,
  SkeletonBlock,
  SkeletonRows,
} from '@/components/ui';
import { formatGameTitle, useGame, useGameSheet } from '@/features/game';
import type { Game } from '@domain/game/types';

import { ReviewActions } from '../components/review-actions';
import { SheetPhotos } from '../components/sheet-photos';
import { SheetRecord } from '../components/sheet-record';

const REVIEW_SKELETON = (
  <Skeleton>
    <SkeletonBlock className="h-44 rounded-control" />
    <SkeletonRows rowCount={4} />
  </Skeleton>
);

function SheetReview({ game, onEdit }: { game: Game; onEdit(): void }): ReactElement {
  const sheetQuery = useGameSheet(game);
  return (
    <QueryView query={sheetQuery} skeleton={REVIEW_SKELETON}>
      {(sheet) => (
        // A new revision closes an open confirmation, so that nobody publishes what they have not seen.
        <Fragment key={sheet.id}>
          <View className="px-3 pb-1 pt-3">
            <SheetPhotos photoKeys={sheet.photoKeys} />
          </View>
          <ScrollContent>
            <SheetRecord game={game} content={sheet.content} />
          </ScrollContent>
          <ReviewActions game={game} sheet={sheet} onEdit={onEdit} />
        </Fragment>
      )}
    </QueryView>
  );
}

export function ReviewScreen({ route }: StaticScreenProps<{ gameId: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { gameId } = route.params;
  const gameQuery = useGame(gameId);
  const game = gameQuery.data;

  function openEditor(): void {
    navigation.navigate('SheetEditor', { gameId, isOperatorEdit: true });
  }

  return (
    <Screen
      title={t('review.title')}
      subtitle={game ? formatGameTitle(game) : undefined}
      action={game && <IconButton icon="create-outline" label={t('review.edit')} onPress={openEditor} />}
    >
      <QueryView query={gameQuery} skeleton={REVIEW_SKELETON}>
        {(loadedGame) => <SheetReview game={loadedGame} onEdit={openEditor} />}
      </QueryView>
    </Screen>
  );
}
