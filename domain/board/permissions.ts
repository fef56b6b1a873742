import type { AuthoredText, BoardScope } from './types';
import type { User } from '../account/types';

type Viewer = { isOperator: boolean; staffTeamIds: string[] };

/** Staff pin notices on their team's board, and operators on the global one. */
export function canPinNotice({ board, teamId }: BoardScope, { isOperator, staffTeamIds }: Viewer): boolean {
  return teamId === null ? board === 'global' && isOperator : staffTeamIds.includes(teamId);
}

export function hasBlockedAuthor(
  { blockedUserIds }: Pick<User, 'blockedUserIds'>,
  { authorId }: Pick<AuthoredText, 'authorId'>,
): boolean {
  return authorId !== null && blockedUserIds.includes(authorId);
}
