import type { ReactElement } from 'react';

import { Badge, type Tone } from '@/components/ui';
import { useNow } from '@/lib/use-now';
import { type GamePhase, getGamePhase } from '@domain/game/game-phase';
import type { Game } from '@domain/game/types';

import { formatGameStatus } from '../format-game';

export const TONE_BY_PHASE: Record<GamePhase, Tone> = {
  upcoming: 'neutral',
  awaiting_sheet: 'accent',
  awaiting_review: 'accent',
  returned: 'danger',
  final: 'info',
  cancelled: 'danger',
};

export function GameStatusBadge({ game }: { game: Game }): ReactElement {
  const phase = getGamePhase(game, useNow());
  return <Badge tone={TONE_BY_PHASE[phase]} label={formatGameStatus(game, phase)} />;
}
