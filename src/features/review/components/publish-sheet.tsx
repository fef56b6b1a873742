import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui';
import { formatGameResult } from '@/features/game';
import type { Game } from '@domain/game/types';
import { calculateScore } from '@domain/sheet/score';
import type { SheetContent } from '@domain/sheet/types';

type Props = { game: Game; content: SheetContent; isLoading: boolean; onConfirm(): void; onClose(): void };

export function PublishSheet({ game, content, ...confirmProps }: Props): ReactElement {
  const { t } = useTranslation();
  const result = formatGameResult({
    ...game,
    ...calculateScore(content, game),
    decidedIn: content.decidedIn,
  });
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
