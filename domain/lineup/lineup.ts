import type { Attendance } from '../attendance/types';
import { LIMITS } from '../limits';
import type { Membership } from '../team/types';

type Answer = Pick<Attendance, 'teamId' | 'userId' | 'answer'>;

export function listTeamRows<Row extends { teamId: string }>(rows: Row[], teamId: string): Row[] {
  return rows.filter((row) => row.teamId === teamId);
}

/**
 * The members of both teams who are expected to dress: those who answered going, then those with a jersey or a
 * position who did not decline. A member of both teams is listed once.
 */
export function selectExpectedPlayers(members: Membership[], answers: Answer[]): Membership[] {
  function getAnswer({ teamId, userId }: Membership): Answer['answer'] | undefined {
    return answers.find((answer) => answer.teamId === teamId && answer.userId === userId)?.answer;
  }

  const goingMembers = members.filter((member) => getAnswer(member) === 'going');
  const rosteredMembers = members.filter(
    (member) => (member.jersey !== null || member.position !== null) && getAnswer(member) !== 'not_going',
  );
  const players: Membership[] = [];
  for (const member of [...goingMembers, ...rosteredMembers]) {
    const isListed = players.some((player) => player.userId === member.userId);
    const isTeamFull = listTeamRows(players, member.teamId).length >= LIMITS.sheet.playerCountPerTeam;
    if (!isListed && !isTeamFull) players.push(member);
  }
  return players;
}
