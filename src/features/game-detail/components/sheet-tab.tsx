import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, QueryView } from '@/components/ui';
import { useGameSheet } from '@/features/game';
import { SheetPhotos, SheetRecord } from '@/features/review';
import type { Game } from '@domain/game/types';

import { GameHistory } from './game-history';
import { SummarySkeleton } from './summary-skeleton';
import { useCanReadSheet } from '../hooks';

function SubmittedSheet({ game }: { game: Game }): ReactElement {
  const sheetQuery = useGameSheet(game);
  return (
    <QueryView query={sheetQuery} skeleton={<SummarySkeleton />}>
      {({ photoKeys, content }) => (
        <>
          <SheetPhotos photoKeys={photoKeys} />
          {game.status !== 'final' && <SheetRecord game={game} content={content} />}
        </>
      )}
    </QueryView>
  );
}

export function SheetTab({ game }: { game: Game }): ReactElement {
  const { t } = useTranslation();
  const canReadSheet = useCanReadSheet(game);
  return (
    <>
      {game.sheetId !== null &&
        (canReadSheet ? (
          <SubmittedSheet game={game} />
        ) : (
          <Banner tone="neutral" icon="lock-closed" message={t('gameDetail.sheetIsPrivate')} />
        ))}
      <GameHistory gameId={game.id} />
    </>
  );
}
