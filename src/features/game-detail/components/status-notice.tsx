import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { getDraftId, useDraft } from '@/features/draft';
import { useNow } from '@/lib/use-now';
import { getGamePhase } from '@domain/game/game-phase';
import type { Game } from '@domain/game/types';

import { useCanReadSheet } from '../hooks';

/** Says why a game that has started or ended shows no events. */
export function StatusNotice({ game }: { game: Game }): ReactElement | null {
  const { t } = useTranslation();
  const canReadSheet = useCanReadSheet(game);
  const phase = getGamePhase(game, useNow());
  const { data: draft } = useDraft(getDraftId({ gameId: game.id }));

  if (game.forfeitedTeamIds.length > 0) {
    const teamNames = [game.homeTeam, game.awayTeam]
      .filter((team) => game.forfeitedTeamIds.includes(team.id))
      .map((team) => team.name)
      .join(', ');
    return (
      <Banner
        tone="neutral"
        icon="flag"
        title={t('gameDetail.notices.forfeit', { teamNames })}
        message={game.forfeitReason ?? undefined}
      />
    );
  }
  if (phase === 'returned' && canReadSheet) {
    return (
      <Banner
        tone="danger"
        icon="return-down-back"
        title={t('gameDetail.returnNote')}
        message={game.reviewNote ?? undefined}
      />
    );
  }
  if (phase === 'upcoming' || phase === 'final' || (phase === 'awaiting_sheet' && draft)) return null;
  return (
    <Banner
      tone="neutral"
      icon={phase === 'cancelled' ? 'close-circle' : 'hourglass'}
      message={t(`gameDetail.notices.${phase}`)}
    />
  );
}
