import { isStaffMembership } from './membership';
import { type Membership, ROLES } from './types';
import { type Position, POSITIONS } from '../account/types';
import { LIMITS } from '../limits';

const NO_JERSEY_SORT_KEY = LIMITS.jersey.max + 1;

type PositionGroup = { position: Position | null; members: Membership[] };

/** Ascending, with those who have no jersey last. */
export function sortByJersey<Player extends { jersey: number | null }>(players: Player[]): Player[] {
  return [...players].sort(
    (first, second) => (first.jersey ?? NO_JERSEY_SORT_KEY) - (second.jersey ?? NO_JERSEY_SORT_KEY),
  );
}

export function groupRosterByPosition(roster: Membership[]): PositionGroup[] {
  return [...POSITIONS, null].map((position) => ({
    position,
    members: sortByJersey(roster.filter((member) => member.position === position)),
  }));
}

/** The head coach first, then coaches, managers and captains. */
export function listStaff(roster: Membership[]): Membership[] {
  return roster
    .filter(isStaffMembership)
    .sort((first, second) => ROLES.indexOf(first.role) - ROLES.indexOf(second.role));
}

/** The jerseys that `userId` cannot have, ascending. */
export function listTakenJerseys(roster: Membership[], userId: string): number[] {
  return sortByJersey(roster.filter((member) => member.userId !== userId)).flatMap(
    (member) => member.jersey ?? [],
  );
}
