import { FieldValue } from 'firebase-admin/firestore';

import { type Account, createAccount } from '@dev/emulator/accounts';
import { buildUserSummary } from '@domain/account/user-summary';
import type { AttendanceAnswer } from '@domain/attendance/types';
import type { Game } from '@domain/game/types';
import { LIMITS } from '@domain/limits';
import type { Season } from '@domain/season/types';
import { buildMembershipId } from '@domain/team/membership';
import { buildTeamSummary } from '@domain/team/team-summary';
import type { Membership, Team } from '@domain/team/types';
import { HOUR_MS } from '@domain/time/seoul-time';
import { collections } from '@functions/lib/collections';
import { firestore } from '@functions/lib/firestore';

import { buildGame, buildMembership, buildSeason, buildTeam } from './builders';

// These write to the emulator with the Admin SDK, under random ids, so tests do not depend on each other.

export async function insertTeam(overrides: Partial<Team> = {}): Promise<Team> {
  const team = buildTeam(overrides);
  await collections.teams.doc(team.id).create(team);
  return team;
}

/** Leaves the team's memberCount as it is. */
async function insertMembershipDocument(
  team: Team,
  { userId, profile }: Account,
  overrides: Partial<Membership> = {},
): Promise<Membership> {
  const { jersey, position } = profile;
  const membership = buildMembership({
    team,
    userId,
    user: buildUserSummary(profile),
    jersey,
    position,
    ...overrides,
  });
  await collections.memberships.doc(membership.id).create(membership);
  return membership;
}

export async function insertMembership(
  team: Team,
  account: Account,
  overrides: Partial<Membership> = {},
): Promise<Membership> {
  const membership = await insertMembershipDocument(team, account, overrides);
  if (membership.status === 'approved') {
    await collections.teams.doc(team.id).update({ memberCount: FieldValue.increment(1) });
  }
  return membership;
}

/** Inserts a season with its league and its empty tables. */
export async function insertSeason(teams: Team[], overrides: Partial<Season> = {}): Promise<Season> {
  const season = buildSeason({ teamIds: teams.map((team) => team.id), ...overrides });
  const { id, leagueId, leagueName, createdAt } = season;
  const teamsById = Object.fromEntries(teams.map((team) => [team.id, buildTeamSummary(team)]));
  await firestore
    .batch()
    .set(collections.leagues.doc(leagueId), { id: leagueId, name: leagueName, createdAt })
    .create(collections.seasons.doc(id), season)
    .create(collections.standings.doc(id), { id, teams: teamsById, results: {} })
    .create(collections.leaderboards.doc(id), { id, teams: teamsById, players: {} })
    .commit();
  return season;
}

export async function insertGame(overrides: Partial<Game>): Promise<Game> {
  const game = buildGame(overrides);
  await collections.games.doc(game.id).create(game);
  return game;
}

export async function insertAttendance(
  game: Game,
  team: Team,
  { userId, profile }: Account,
  answer: AttendanceAnswer,
): Promise<void> {
  const id = buildMembershipId(team.id, userId);
  await collections.attendance(game.id).doc(id).create({
    id,
    teamId: team.id,
    userId,
    answer,
    position: profile.position,
    gameStartsAt: game.startsAt,
    updatedAt: Date.now(),
  });
}

export async function exhaustRateLimit(
  userId: string,
  action: keyof typeof LIMITS.hourlyRate,
  startedAt = Date.now(),
): Promise<void> {
  await collections.rateLimits
    .doc(`${userId}_${action}`)
    .set({ userId, startedAt, actionCount: LIMITS.hourlyRate[action] });
}

export type RosteredTeam = {
  team: Team;
  headCoach: Account;
  center: Account;
  winger: Account;
  defender: Account;
  goalie: Account;
};

/** Inserts a team with a head coach and four players named `${shortName} Center` and so on. */
export async function insertRosteredTeam(overrides: Partial<Team> = {}): Promise<RosteredTeam> {
  const team = await insertTeam({ memberCount: 5, ...overrides });
  const headCoach = await createAccount({ displayName: `${team.shortName} Coach` });
  const center = await createAccount({ displayName: `${team.shortName} Center`, jersey: 17, position: 'F' });
  const winger = await createAccount({ displayName: `${team.shortName} Winger`, jersey: 22, position: 'F' });
  const defender = await createAccount({
    displayName: `${team.shortName} Defender`,
    jersey: 4,
    position: 'D',
  });
  const goalie = await createAccount({ displayName: `${team.shortName} Goalie`, jersey: 31, position: 'G' });

  await insertMembershipDocument(team, headCoach, { role: 'head_coach' });
  for (const player of [center, winger, defender, goalie]) await insertMembershipDocument(team, player);
  return { team, headCoach, center, winger, defender, goalie };
}

export type Matchup = { season: Season; game: Game; home: RosteredTeam; away: RosteredTeam };

/** Inserts Ice Owls, Blizzard, their season, and a scheduled game that started two hours ago. */
export async function insertMatchup(gameOverrides: Partial<Game> = {}): Promise<Matchup> {
  const home = await insertRosteredTeam({ name: 'Ice Owls', shortName: 'OWL' });
  const away = await insertRosteredTeam({ name: 'Blizzard', shortName: 'BLZ' });
  const season = await insertSeason([home.team, away.team]);
  const game = await insertGame({
    seasonId: season.id,
    homeTeam: home.team,
    awayTeam: away.team,
    startsAt: Date.now() - 2 * HOUR_MS,
    ...gameOverrides,
  });
  return { season, game, home, away };
}
