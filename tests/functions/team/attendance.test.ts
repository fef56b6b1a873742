import type { Client } from '@dev/emulator/client';
import type { Attendance } from '@domain/attendance/types';
import type { Game } from '@domain/game/types';
import { endMembershipCallable, updateMemberCallable } from '@domain/team/callables';
import type { Team } from '@domain/team/types';
import { DAY_MS } from '@domain/time/seoul-time';
import { collections } from '@functions/lib/collections';
import { insertAttendance, insertGame } from '@tests/support/fixtures';

import { insertCoachedTeam, insertMember, insertMemberClient } from './team-fixtures';

let team: Team;
let teamId: string;
let headCoach: Client;

beforeAll(async () => {
  ({ team, teamId, headCoach } = await insertCoachedTeam());
});

function insertTeamGame(dayOffset: number): Promise<Game> {
  return insertGame({ homeTeam: team, startsAt: Date.now() + dayOffset * DAY_MS });
}

async function readAttendance(game: Game): Promise<Attendance[]> {
  return (await collections.attendance(game.id).get()).docs.map((snapshot) => snapshot.data());
}

it('deletes only the leaving member’s answer for an upcoming game', async () => {
  const [game, member] = await Promise.all([insertTeamGame(1), insertMemberClient(team)]);
  await insertAttendance(game, team, member, 'going');
  await insertAttendance(game, team, headCoach, 'going');

  await member.call(endMembershipCallable, { teamId, userId: member.userId });

  expect(await readAttendance(game)).toMatchObject([{ userId: headCoach.userId }]);
});

it('deletes a removed member’s answer for an upcoming game', async () => {
  const [game, member] = await Promise.all([insertTeamGame(1), insertMember(team)]);
  await insertAttendance(game, team, member, 'going');

  await headCoach.call(endMembershipCallable, { teamId, userId: member.userId });

  expect(await readAttendance(game)).toEqual([]);
});

it('keeps a removed member’s answer for a started game, whose lineup it prefills', async () => {
  const [game, member] = await Promise.all([insertTeamGame(-1), insertMember(team)]);
  await insertAttendance(game, team, member, 'going');

  await headCoach.call(endMembershipCallable, { teamId, userId: member.userId });

  expect(await readAttendance(game)).toMatchObject([{ userId: member.userId }]);
});

it('copies a changed roster position to the member’s answer for an upcoming game', async () => {
  const [game, member] = await Promise.all([insertTeamGame(1), insertMember(team)]);
  await insertAttendance(game, team, member, 'going');

  await headCoach.call(updateMemberCallable, { teamId, userId: member.userId, jersey: null, position: 'G' });

  expect(await readAttendance(game)).toMatchObject([{ answer: 'going', position: 'G' }]);
});
