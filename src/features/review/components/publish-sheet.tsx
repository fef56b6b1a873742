import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui';
import type { Game } from '@domain/game/types';
import { calculateScore } from '@domain/sheet/score';
import type { SheetContent } from '@domain/sheet/types';

type Props = { game: Game; content: SheetContent; isLoading: boolean; onConfirm(): void; onClose(): void };

export function PublishSheet({ game, content, ...confirmProps }: Props): ReactElement {
  const { t } = useTranslation();
  const { homeScore, awayScore } = calculateScore(content, game);
  const result = `${game.homeTeam.name} ${homeScore} : ${awayScore} ${game.awayTeam.name} (${t(`game.results.${content.decidedIn}`)})`;
  const consequence = t(
    content.goals.length === 0 ? 'review.publishSheet.goalless' : 'review.publishSheet.message',
  );
  return (
    <ConfirmSheet
      title={t('review.publishSheet.title')}
      message={`${result}\n${consequence}`}
      confirmLabel={t('review.publishSheet.confirm')}
      {...confirmProps}
    />
  );
}
