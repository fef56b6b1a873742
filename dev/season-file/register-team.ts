import {
  createTeamCallable,
  decideJoinRequestCallable,
  requestToJoinTeamCallable,
} from '@domain/team/callables';
import type { TeamSummary } from '@domain/team/types';

import type { Client } from '../emulator/client';

/** Creates the team, then has each player ask to join with their profile's jersey and approves the request. */
export async function registerTeam(
  { id: teamId, name, shortName, logoKey }: TeamSummary,
  headCoach: Client,
  players: Client[],
): Promise<void> {
  await headCoach.call(createTeamCallable, { teamId, name, shortName, logoKey });
  // In sequence, because every approval writes the team document.
  for (const player of players) {
    await player.call(requestToJoinTeamCallable, { teamId, jersey: player.profile.jersey });
    await headCoach.call(decideJoinRequestCallable, { teamId, userId: player.userId, isApproved: true });
  }
}
