import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, type Tone } from '@/components/ui';
import { useNow } from '@/lib/use-now';
import { type GamePhase, getGamePhase } from '@domain/game/game-phase';
import type { Game } from '@domain/game/types';

import { getResultLabel } from '../get-result-label';

export const TONE_BY_PHASE: Record<GamePhase, Tone> = {
  upcoming: 'neutral',
  awaiting_sheet: 'accent',
  awaiting_review: 'accent',
  returned: 'danger',
  final: 'info',
  cancelled: 'danger',
};

export function GameStatusBadge({ game }: { game: Game }): ReactElement {
  const { t } = useTranslation();
  const phase = getGamePhase(game, useNow());
  return (
    <Badge
      tone={TONE_BY_PHASE[phase]}
      label={phase === 'final' ? getResultLabel(game) : t(`game.phases.${phase}`)}
    />
  );
}
