import { type SeasonRecord, selectCurrentRecord } from './season-records';
import type { Membership } from '../team/types';

/** The membership of the team for which the player has most games in the current season. */
export function selectMainMembership(
  memberships: Membership[],
  records: SeasonRecord[],
): Membership | undefined {
  const appearances = Object.values(selectCurrentRecord(records)?.appearances ?? {});

  function countGames({ teamId }: Membership): number {
    return appearances.filter((appearance) => appearance.teamId === teamId).length;
  }

  return [...memberships].sort((first, second) => countGames(second) - countGames(first))[0];
}
