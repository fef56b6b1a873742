import { randomUUID } from 'node:crypto';

import { type Client, createClient } from '@dev/emulator/client';
import { LIMITS } from '@domain/limits';
import { createTeamCallable, updateTeamCallable } from '@domain/team/callables';
import { buildTeamSummary } from '@domain/team/team-summary';
import { collections } from '@functions/lib/collections';
import { expectRefusal } from '@tests/support/expect-refusal';
import { exhaustRateLimit, insertGame, insertSeason, insertTeam } from '@tests/support/fixtures';
import { insertPhoto } from '@tests/support/media-fixtures';
import { waitUntil } from '@tests/support/wait-until';

import { insertCoachedTeam, insertMemberClient, readMembership, readTeam } from './team-fixtures';

const TEAM_FIELDS = { name: 'Black Eagles', shortName: '블랙이글즈', logoKey: null };

async function readMediaOwnerId(key: string): Promise<string | undefined> {
  return (await collections.media.doc(key).get()).data()?.ownerId;
}

let creator: Client;

beforeAll(async () => {
  creator = await createClient({ jersey: 9, position: 'D' });
});

describe('createTeam', () => {
  it('makes the creator the head coach and only member, also when retried', async () => {
    const teamId = randomUUID();

    await creator.call(createTeamCallable, { ...TEAM_FIELDS, teamId });
    await creator.call(createTeamCallable, { ...TEAM_FIELDS, teamId });

    expect(await readTeam(teamId)).toMatchObject({
      ...TEAM_FIELDS,
      searchName: 'blackeagles',
      memberCount: 1,
    });
    expect(await readMembership(teamId, creator.userId)).toMatchObject({
      role: 'head_coach',
      status: 'approved',
      jersey: 9,
      position: 'D',
    });
  });

  it('transfers the logo to the team', async () => {
    const teamId = randomUUID();
    const logoKey = await insertPhoto(creator.userId);

    await creator.call(createTeamCallable, { ...TEAM_FIELDS, teamId, logoKey });

    expect(await readMediaOwnerId(logoKey)).toBe(teamId);
  });

  it('refuses a logo that another user owns, and creates nothing', async () => {
    const input = { ...TEAM_FIELDS, teamId: randomUUID(), logoKey: await insertPhoto('another-user') };

    await expectRefusal(creator.call(createTeamCallable, input), 'logo_unavailable');

    expect(await readTeam(input.teamId)).toBeUndefined();
  });

  it('refuses the id of a team that another user created', async () => {
    const team = await insertTeam();

    await expectRefusal(
      creator.call(createTeamCallable, { ...TEAM_FIELDS, teamId: team.id }),
      'permission_denied',
    );
  });

  it('refuses a user who has reached the hourly limit', async () => {
    const { userId, call } = await createClient();
    const limit = LIMITS.hourlyRate.createTeam;
    await exhaustRateLimit(userId, 'createTeam');

    const creation = call(createTeamCallable, { ...TEAM_FIELDS, teamId: randomUUID() });

    await expectRefusal(creation, 'rate_limit_exceeded', { limit });
  });
});

describe('updateTeam', () => {
  it('refuses staff other than the head coach', async () => {
    const team = await insertTeam();
    const manager = await insertMemberClient(team, { role: 'manager' });

    await expectRefusal(
      manager.call(updateTeamCallable, { ...TEAM_FIELDS, teamId: team.id }),
      'head_coach_required',
    );
  });

  it('deletes a replaced logo', async () => {
    const { teamId, headCoach } = await insertCoachedTeam();
    const [oldKey, newKey] = [await insertPhoto(headCoach.userId), await insertPhoto(headCoach.userId)];
    await headCoach.call(updateTeamCallable, { ...TEAM_FIELDS, teamId, logoKey: oldKey });

    await headCoach.call(updateTeamCallable, { ...TEAM_FIELDS, teamId, logoKey: newKey });

    expect(await Promise.all([oldKey, newKey].map(readMediaOwnerId))).toEqual([undefined, teamId]);
  });

  it('keeps an unchanged logo', async () => {
    const { teamId, headCoach } = await insertCoachedTeam();
    const logoKey = await insertPhoto(headCoach.userId);
    await headCoach.call(updateTeamCallable, { ...TEAM_FIELDS, teamId, logoKey });

    await headCoach.call(updateTeamCallable, { ...TEAM_FIELDS, teamId, logoKey });

    expect(await readMediaOwnerId(logoKey)).toBe(teamId);
  });

  it('propagates a new name to memberships, games, standings and leaderboards', async () => {
    const { team, teamId, headCoach } = await insertCoachedTeam();
    const opponentTeam = await insertTeam({ name: 'Blizzard' });
    const { id: seasonId } = await insertSeason([team, opponentTeam]);
    const homeGame = await insertGame({ seasonId, homeTeam: team, awayTeam: opponentTeam });
    const awayGame = await insertGame({ seasonId, homeTeam: opponentTeam, awayTeam: team });

    await headCoach.call(updateTeamCallable, { ...TEAM_FIELDS, teamId });

    const renamed = { ...TEAM_FIELDS, id: teamId };
    const opponent = buildTeamSummary(opponentTeam);
    const teams = { [teamId]: renamed, [opponent.id]: opponent };
    await waitUntil(async () => {
      expect(await readMembership(teamId, headCoach.userId)).toMatchObject({ team: renamed });
    });
    const copies = await Promise.all([
      collections.games.doc(homeGame.id).get(),
      collections.games.doc(awayGame.id).get(),
      collections.standings.doc(seasonId).get(),
      collections.leaderboards.doc(seasonId).get(),
    ]);
    expect(copies.map((copy) => copy.data())).toMatchObject([
      { homeTeam: renamed, awayTeam: opponent },
      { homeTeam: opponent, awayTeam: renamed },
      { teams },
      { teams },
    ]);
  });
});
