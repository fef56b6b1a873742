import { type Client, createClient } from '@dev/emulator/client';
import { LIMITS } from '@domain/limits';
import { decideJoinRequestCallable, requestToJoinTeamCallable } from '@domain/team/callables';
import type { Team } from '@domain/team/types';
import { readAlerts } from '@tests/support/alert-fixtures';
import { buildTeam } from '@tests/support/builders';
import { expectRefusal } from '@tests/support/expect-refusal';
import { exhaustRateLimit, insertMembership, insertTeam } from '@tests/support/fixtures';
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

beforeAll(async () => {
  ({ team, teamId, headCoach } = await insertCoachedTeam());
});

describe('requestToJoinTeam', () => {
  it('stores a pending request with the position of the profile', async () => {
    const { userId, call } = await createClient({ position: 'G' });

    await call(requestToJoinTeamCallable, { teamId, jersey: 0, message: ' Hello ' });

    expect(await readMembership(teamId, userId)).toMatchObject({
      status: 'pending',
      role: 'player',
      jersey: 0,
      position: 'G',
      message: 'Hello',
    });
  });

  it('alerts the staff once when the request is retried', async () => {
    const { userId, call } = await createClient();

    await call(requestToJoinTeamCallable, { teamId });
    await call(requestToJoinTeamCallable, { teamId });

    await waitUntil(async () => {
      const alerts = (await readAlerts(headCoach.userId)).filter((alert) => alert.actorId === userId);
      expect(alerts).toMatchObject([{ type: 'join_request', targetId: teamId }]);
    });
  });

  it.each([
    ['pending', 'join_request_pending'],
    ['approved', 'already_member'],
  ] as const)('refuses a new request while the membership is %s', async (status, reason) => {
    const { call } = await insertMemberClient(team, { status });

    await expectRefusal(call(requestToJoinTeamCallable, { teamId, jersey: 5 }), reason);
  });

  it.each(['rejected', 'left'] as const)(
    'accepts a new request after status %s and keeps leftAt',
    async (status) => {
      const { userId, call } = await insertMemberClient(team, { status, leftAt: 1000 });

      await call(requestToJoinTeamCallable, { teamId });

      expect(await readMembership(teamId, userId)).toMatchObject({ status: 'pending', leftAt: 1000 });
    },
  );

  it('refuses an archived team', async () => {
    const archivedTeam = await insertTeam({ archivedAt: Date.now() });

    await expectRefusal(
      headCoach.call(requestToJoinTeamCallable, { teamId: archivedTeam.id }),
      'team_archived',
    );
  });

  it('counts approved and pending memberships toward the limit per user', async () => {
    const limit = LIMITS.membership.teamCountPerUser;
    const client = await insertMemberClient(await insertTeam());
    const pendingTeams = Array.from({ length: limit - 1 }, () => buildTeam());
    await Promise.all(pendingTeams.map((other) => insertMembership(other, client, { status: 'pending' })));

    await expectRefusal(client.call(requestToJoinTeamCallable, { teamId }), 'membership_limit_exceeded', {
      limit,
    });
  });

  it('refuses a user who has reached the hourly limit', async () => {
    const { userId, call } = await createClient();
    const limit = LIMITS.hourlyRate.requestToJoinTeam;
    await exhaustRateLimit(userId, 'requestToJoinTeam');

    await expectRefusal(call(requestToJoinTeamCallable, { teamId }), 'rate_limit_exceeded', { limit });
  });
});

describe.each([
  { isApproved: true, status: 'approved', memberCount: 2 },
  { isApproved: false, status: 'rejected', memberCount: 1 },
])('decideJoinRequest called twice with isApproved $isApproved', ({ isApproved, status, memberCount }) => {
  let captain: Client;
  let input: { teamId: string; userId: string; isApproved: boolean };

  beforeAll(async () => {
    const newTeam = await insertTeam();
    captain = await insertMemberClient(newTeam, { role: 'captain' });
    const { userId } = await insertMember(newTeam, { status: 'pending', message: 'Hello' });
    input = { teamId: newTeam.id, userId, isApproved };

    await captain.call(decideJoinRequestCallable, input);
    await captain.call(decideJoinRequestCallable, input);
  });

  it('stores the decision without the join message', async () => {
    expect(await readMembership(input.teamId, input.userId)).toMatchObject({
      status,
      message: null,
      decidedBy: captain.userId,
    });
  });

  it(`leaves the member count at ${memberCount}`, async () => {
    expect(await readTeam(input.teamId)).toMatchObject({ memberCount });
  });

  it('alerts the requester', async () => {
    await waitUntil(async () => {
      expect(await readAlerts(input.userId)).toMatchObject([
        { type: 'join_decision', details: { isApproved } },
      ]);
    });
  });
});

describe('decideJoinRequest', () => {
  it('refuses a player', async () => {
    const { userId, call } = await insertMemberClient(team);

    await expectRefusal(
      call(decideJoinRequestCallable, { teamId, userId, isApproved: true }),
      'staff_required',
    );
  });

  it('refuses a withdrawn request', async () => {
    const { userId } = await insertMember(team, { status: 'left' });

    const approval = headCoach.call(decideJoinRequestCallable, { teamId, userId, isApproved: true });

    await expectRefusal(approval, 'join_request_closed');
  });

  it('refuses a taken jersey and names it', async () => {
    await insertMember(team, { jersey: 17 });
    const { userId } = await insertMember(team, { status: 'pending', jersey: 17 });

    const approval = headCoach.call(decideJoinRequestCallable, { teamId, userId, isApproved: true });

    await expectRefusal(approval, 'jersey_taken', { jersey: 17 });
  });

  it('approves with another jersey when the requested one is taken', async () => {
    await insertMember(team, { jersey: 18 });
    const { userId } = await insertMember(team, { status: 'pending', jersey: 18 });

    await headCoach.call(decideJoinRequestCallable, { teamId, userId, isApproved: true, jersey: 81 });

    expect(await readMembership(teamId, userId)).toMatchObject({ status: 'approved', jersey: 81 });
  });

  it('refuses an approval past the member limit', async () => {
    const limit = LIMITS.team.memberCount;
    const fullTeam = await insertCoachedTeam({ memberCount: limit - 1 });
    const { userId } = await insertMember(fullTeam.team, { status: 'pending' });

    const approval = fullTeam.headCoach.call(decideJoinRequestCallable, {
      teamId: fullTeam.teamId,
      userId,
      isApproved: true,
    });

    await expectRefusal(approval, 'member_limit_exceeded', { limit });
  });

  it('approves exactly one of two simultaneous requests for one jersey', async () => {
    const newTeam = await insertCoachedTeam();
    const request = { status: 'pending', jersey: 88 } as const;
    const requesters = [await insertMember(newTeam.team, request), await insertMember(newTeam.team, request)];

    const reasons = await runConcurrentCalls(
      newTeam.headCoach,
      decideJoinRequestCallable,
      requesters.map(({ userId }) => ({ teamId: newTeam.teamId, userId, isApproved: true })),
    );

    const memberships = await Promise.all(
      requesters.map(({ userId }) => readMembership(newTeam.teamId, userId)),
    );
    expect(reasons).toEqual(['jersey_taken']);
    expect(memberships.map((membership) => membership?.status).sort()).toEqual(['approved', 'pending']);
    expect(await readTeam(newTeam.teamId)).toMatchObject({ memberCount: 2 });
  });
});
