import type { Game } from '../game/types';
import type { Membership } from '../team/types';

/** Whether the user may be in the team's lineup: an approved member, or one who left after the game started. */
export function isEligible(
  { status, leftAt }: Pick<Membership, 'status' | 'leftAt'>,
  game: Pick<Game, 'startsAt'>,
): boolean {
  return status === 'approved' || (leftAt !== null && leftAt > game.startsAt);
}
