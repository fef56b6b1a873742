import type { Attendance, AttendanceAnswer } from './types';
import type { Game } from '../game/types';
import type { Membership } from '../team/types';

/** Whether the answer is for the game's present start time. A moved game asks again. */
export function isCurrentAttendance(
  attendance: Pick<Attendance, 'gameStartsAt'>,
  game: Pick<Game, 'startsAt'>,
): boolean {
  return attendance.gameStartsAt === game.startsAt;
}

export type AttendanceGroups = Record<AttendanceAnswer | 'unanswered', Membership[]>;

/** Splits the roster by answer. The answer of someone who has left the team counts for nothing. */
export function groupRosterByAnswer(
  roster: Membership[],
  attendances: Pick<Attendance, 'userId' | 'answer'>[],
): AttendanceGroups {
  const answersByUserId = new Map(attendances.map(({ userId, answer }) => [userId, answer]));
  const groups: AttendanceGroups = { going: [], maybe: [], not_going: [], unanswered: [] };
  for (const member of roster) groups[answersByUserId.get(member.userId) ?? 'unanswered'].push(member);
  return groups;
}
