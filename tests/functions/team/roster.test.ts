import type { Client } from '@dev/emulator/client';
import { endMembershipCallable, setMemberRoleCallable, updateMemberCallable } from '@domain/team/callables';
import type { Team } from '@domain/team/types';
import { readAlerts } from '@tests/support/alert-fixtures';
import { expectRefusal } from '@tests/support/expect-refusal';
import { insertTeam } from '@tests/support/fixtures';
import { waitUntil } from '@tests/support/wait-until';

import {
  insertCoachedTeam,
  insertMember,
  insertMemberClient,
  runConcurrentCalls,
  readMembership,
  readTeam,
} from './team-fixtures';

let team: Team;
let teamId: string;
let headCoach: Client;
let manager: Client;
let player: Client;

beforeAll(async () => {
  ({ team, teamId, headCoach } = await insertCoachedTeam());
  manager = await insertMemberClient(team, { role: 'manager', jersey: 1 });
  player = await insertMemberClient(team, { jersey: 2 });
});

async function readRoles(memberTeamId: string, members: { userId: string }[]) {
  const memberships = await Promise.all(members.map(({ userId }) => readMembership(memberTeamId, userId)));
  return memberships.map((membership) => membership?.role);
}

describe('updateMember', () => {
  function updateJersey(caller: Client, userId: string, jersey: number): Promise<null> {
    return caller.call(updateMemberCallable, { teamId, userId, jersey, position: 'D' });
  }

  it('changes the position of a member who keeps their jersey', async () => {
    await updateJersey(manager, player.userId, 2);

    expect(await readMembership(teamId, player.userId)).toMatchObject({ jersey: 2, position: 'D' });
  });

  it('refuses the jersey of another member', async () => {
    await expectRefusal(updateJersey(manager, player.userId, 1), 'jersey_taken', { jersey: 1 });
  });

  it('accepts the jersey of a departed member', async () => {
    await insertMember(team, { status: 'left', jersey: 30 });
    const { userId } = await insertMember(team);

    await updateJersey(manager, userId, 30);

    expect(await readMembership(teamId, userId)).toMatchObject({ jersey: 30 });
  });

  it('refuses a player', async () => {
    await expectRefusal(updateJersey(player, player.userId, 3), 'staff_required');
  });

  it('accepts exactly one of two simultaneous edits to one jersey', async () => {
    const members = [await insertMember(team), await insertMember(team)];

    const reasons = await runConcurrentCalls(
      manager,
      updateMemberCallable,
      members.map(({ userId }) => ({ teamId, userId, jersey: 77, position: null })),
    );

    expect(reasons).toEqual(['jersey_taken']);
  });
});

describe('setMemberRole', () => {
  it.each([
    ['player', 'captain'],
    ['coach', 'player'],
  ] as const)('changes role %s to %s', async (previousRole, role) => {
    const { userId } = await insertMember(team, { role: previousRole });

    await headCoach.call(setMemberRoleCallable, { teamId, userId, role });

    expect(await readMembership(teamId, userId)).toMatchObject({ role });
  });

  it.each(['captain', 'player'] as const)('alerts a coach whose role becomes %s', async (role) => {
    const { userId } = await insertMember(team, { role: 'coach' });

    await headCoach.call(setMemberRoleCallable, { teamId, userId, role });

    await waitUntil(async () => {
      expect(await readAlerts(userId)).toMatchObject([{ type: 'role_change', details: { role } }]);
    });
  });

  it('refuses staff other than the head coach', async () => {
    const handover = manager.call(setMemberRoleCallable, {
      teamId,
      userId: manager.userId,
      role: 'head_coach',
    });

    await expectRefusal(handover, 'head_coach_required');
  });

  it('refuses to demote the head coach', async () => {
    const demotion = headCoach.call(setMemberRoleCallable, {
      teamId,
      userId: headCoach.userId,
      role: 'player',
    });

    await expectRefusal(demotion, 'handover_required');
  });

  it('refuses a handover to a pending user', async () => {
    const { userId } = await insertMember(team, { status: 'pending' });

    await expectRefusal(
      headCoach.call(setMemberRoleCallable, { teamId, userId, role: 'head_coach' }),
      'member_not_found',
    );
  });

  it('makes the former head coach a coach on handover, also when retried', async () => {
    const newTeam = await insertCoachedTeam();
    const successor = await insertMember(newTeam.team);
    const input = { teamId: newTeam.teamId, userId: successor.userId, role: 'head_coach' } as const;

    await newTeam.headCoach.call(setMemberRoleCallable, input);
    await newTeam.headCoach.call(setMemberRoleCallable, input);

    expect(await readRoles(newTeam.teamId, [newTeam.headCoach, successor])).toEqual(['coach', 'head_coach']);
  });

  it('leaves exactly one head coach after two simultaneous handovers', async () => {
    const newTeam = await insertCoachedTeam();
    const successors = [await insertMember(newTeam.team), await insertMember(newTeam.team)];

    const reasons = await runConcurrentCalls(
      newTeam.headCoach,
      setMemberRoleCallable,
      successors.map(({ userId }) => ({ teamId: newTeam.teamId, userId, role: 'head_coach' as const })),
    );

    const roles = await readRoles(newTeam.teamId, [newTeam.headCoach, ...successors]);
    expect(reasons).toEqual(['head_coach_required']);
    expect(roles.sort()).toEqual(['coach', 'head_coach', 'player']);
  });
});

describe('endMembership', () => {
  it('withdraws a request without setting leftAt or changing the member count', async () => {
    const newTeam = await insertTeam();
    const { userId, call } = await insertMemberClient(newTeam, { status: 'pending', message: 'Hello' });

    await call(endMembershipCallable, { teamId: newTeam.id, userId });

    expect(await readMembership(newTeam.id, userId)).toMatchObject({
      status: 'left',
      leftAt: null,
      message: null,
    });
    expect(await readTeam(newTeam.id)).toMatchObject({ memberCount: 0 });
  });

  it('records a departure once when the call is retried', async () => {
    const newTeam = await insertTeam();
    const { userId, call } = await insertMemberClient(newTeam, { role: 'captain' });

    await call(endMembershipCallable, { teamId: newTeam.id, userId });
    await call(endMembershipCallable, { teamId: newTeam.id, userId });

    const expected = { status: 'left', role: 'player', leftAt: expect.any(Number) };
    expect(await readMembership(newTeam.id, userId)).toMatchObject(expected);
    expect(await readTeam(newTeam.id)).toMatchObject({ memberCount: 0 });
  });

  it('refuses the departure of the head coach', async () => {
    await expectRefusal(
      headCoach.call(endMembershipCallable, { teamId, userId: headCoach.userId }),
      'handover_required',
    );
  });

  it('lets staff remove a player', async () => {
    const { userId } = await insertMember(team);

    await manager.call(endMembershipCallable, { teamId, userId });

    expect(await readMembership(teamId, userId)).toMatchObject({ status: 'left' });
  });

  it('lets the head coach remove staff', async () => {
    const { userId } = await insertMember(team, { role: 'captain' });

    await headCoach.call(endMembershipCallable, { teamId, userId });

    expect(await readMembership(teamId, userId)).toMatchObject({ status: 'left' });
  });

  it('refuses a manager removing staff', async () => {
    const { userId } = await insertMember(team, { role: 'captain' });

    await expectRefusal(manager.call(endMembershipCallable, { teamId, userId }), 'head_coach_required');
  });

  it('refuses a player removing staff', async () => {
    const removal = player.call(endMembershipCallable, { teamId, userId: manager.userId });

    await expectRefusal(removal, 'staff_required');
  });
});
