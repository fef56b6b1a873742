import type { Game } from '@domain/game/types';
import {
  buildGoal,
  buildGoalieLine,
  buildPenalty,
  buildSheetContent,
  buildTeamLineup,
} from '@domain/sheet/test-builders';
import type { TeamSummary } from '@domain/team/types';

import { drawSheetPhoto } from '../demo/draw-sheet-photo';

/** A photo of the team's paper sheet, with the events that the scenarios enter. */
export function drawSampleSheetPhoto(game: Game, team: TeamSummary): Promise<Buffer> {
  const teamId = team.id;
  const content = buildSheetContent({
    lineup: [...buildTeamLineup(teamId), { teamId, playerId: 'number-9', jersey: 9, position: 'F' }],
    goals: [
      buildGoal({ teamId, assist1Id: `${teamId}-winger`, assist2Id: 'number-9' }),
      buildGoal({ teamId, period: 3, timeSec: 827 }),
    ],
    penalties: [buildPenalty({ teamId })],
    goalieLines: [buildGoalieLine({ teamId })],
  });
  return drawSheetPhoto(game, content, team);
}
