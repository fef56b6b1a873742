import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, ConfirmSheet } from '@/components/ui';
import { Scoreboard } from '@/features/sheet';
import type { Game } from '@domain/game/types';
import type { SheetContent } from '@domain/sheet/types';

type Props = { game: Game; content: SheetContent; isLoading: boolean; onConfirm(): void; onClose(): void };

export function PublishSheet({ game, content, ...confirmProps }: Props): ReactElement {
  const { t } = useTranslation();
  const consequence = t(
    content.goals.length === 0 ? 'review.publishSheet.goalless' : 'review.publishSheet.message',
  );
  return (
    <ConfirmSheet
      title={t('review.publishSheet.title')}
      message={consequence}
      confirmLabel={t('review.publishSheet.confirm')}
      {...confirmProps}
    >
      <View className="gap-1">
        <Scoreboard game={game} content={content} />
        <Badge tone="info" label={t(`game.results.${content.decidedIn}`)} className="self-center" />
      </View>
    </ConfirmSheet>
  );
}
