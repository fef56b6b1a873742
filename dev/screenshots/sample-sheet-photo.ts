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
    lineup: buildTeamLineup(teamId),
    goals: [
      buildGoal({ teamId, assist1Id: `${teamId}-winger` }),
      buildGoal({ teamId, period: 3, timeSec: 827 }),
    ],
    penalties: [buildPenalty({ teamId })],
    goalieLines: [buildGoalieLine({ teamId })],
  });
  return drawSheetPhoto(game, content, team);
}
