import { buildMembership, buildTeam } from '@tests/support/builders';

import { selectExpectedPlayers } from './lineup';
import type { AttendanceAnswer } from '../attendance/types';
import type { Membership } from '../team/types';

const team = buildTeam();

function buildAnswer({ teamId, userId }: Membership, answer: AttendanceAnswer) {
  return { teamId, userId, answer };
}

describe('selectExpectedPlayers', () => {
  it('lists members with a jersey or a position', () => {
    const players = [buildMembership({ team, jersey: 0 }), buildMembership({ team, position: 'G' })];
    const manager = buildMembership({ team, role: 'manager' });

    expect(selectExpectedPlayers([...players, manager], [])).toEqual(players);
  });

  it('omits a player who is not going', () => {
    const player = buildMembership({ team, jersey: 17 });

    expect(selectExpectedPlayers([player], [buildAnswer(player, 'not_going')])).toEqual([]);
  });

  it('keeps a player who answered maybe', () => {
    const player = buildMembership({ team, jersey: 17 });

    expect(selectExpectedPlayers([player], [buildAnswer(player, 'maybe')])).toEqual([player]);
  });

  it('adds a member without a jersey who is going', () => {
    const coach = buildMembership({ team, role: 'coach' });

    expect(selectExpectedPlayers([coach], [buildAnswer(coach, 'going')])).toEqual([coach]);
  });

  it('lists a member of both teams for the team that they answered', () => {
    const homeMember = buildMembership({ team, jersey: 17 });
    const awayMember = buildMembership({ userId: homeMember.userId, jersey: 9 });

    const players = selectExpectedPlayers([homeMember, awayMember], [buildAnswer(awayMember, 'going')]);

    expect(players).toEqual([awayMember]);
  });

  it('stops at 30 a side, with those who are going first', () => {
    const members = Array.from({ length: 35 }, (_, jersey) => buildMembership({ team, jersey }));
    const goingMember = buildMembership({ team, jersey: 99 });

    const players = selectExpectedPlayers([...members, goingMember], [buildAnswer(goingMember, 'going')]);

    expect(players).toEqual([goingMember, ...members.slice(0, 29)]);
  });
});
