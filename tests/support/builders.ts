import { randomUUID } from 'node:crypto';

import type { Profile, User } from '@domain/account/types';
import { buildScheduledGame } from '@domain/game/scheduled-game';
import type { Game } from '@domain/game/types';
import { buildSearchName } from '@domain/search/name-search';
import { DEFAULT_SEASON_RULES } from '@domain/season/rules';
import type { Season } from '@domain/season/types';
import type { GameResult } from '@domain/standings/types';
import { buildMembershipId } from '@domain/team/membership';
import { buildTeamSummary } from '@domain/team/team-summary';
import type { Membership, Team } from '@domain/team/types';
import { DAY_MS, getSeoulDate } from '@domain/time/seoul-time';

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: randomUUID(),
    email: 'kim@example.com',
    language: 'en',
    consent: { version: '1', isAtLeast14: true },
    blockedUserIds: [],
    isOperator: false,
    suspendedAt: null,
    createdAt: Date.now(),
    ...overrides,
  };
}

export function buildProfile({ displayName = 'Doyun Kim', ...overrides }: Partial<Profile> = {}): Profile {
  return {
    id: randomUUID(),
    displayName,
    searchName: buildSearchName(displayName),
    position: 'F',
    hand: 'L',
    jersey: 17,
    photoKey: null,
    ...overrides,
  };
}

export function buildTeam({ name = 'Ice Owls', ...overrides }: Partial<Team> = {}): Team {
  return {
    id: randomUUID(),
    name,
    shortName: 'OWL',
    searchName: buildSearchName(name),
    logoKey: null,
    memberCount: 0,
    createdBy: randomUUID(),
    createdAt: Date.now(),
    archivedAt: null,
    ...overrides,
  };
}

export function buildMembership({
  team = buildTeam(),
  userId = randomUUID(),
  ...overrides
}: Partial<Membership> = {}): Membership {
  return {
    id: buildMembershipId(team.id, userId),
    teamId: team.id,
    userId,
    team: buildTeamSummary(team),
    user: { displayName: 'Doyun Kim', photoKey: null },
    role: 'player',
    status: 'approved',
    jersey: null,
    position: null,
    message: null,
    decidedBy: null,
    leftAt: null,
    updatedAt: Date.now(),
    ...overrides,
  };
}

export function buildSeason(overrides: Partial<Season> = {}): Season {
  return {
    id: randomUUID(),
    leagueId: randomUUID(),
    leagueName: 'Seoul Club League',
    name: 'Winter',
    divisionName: null,
    startsOn: getSeoulDate(Date.now() - 90 * DAY_MS),
    endsOn: getSeoulDate(Date.now() + 90 * DAY_MS),
    active: true,
    format: 'league',
    teamIds: [],
    rules: DEFAULT_SEASON_RULES,
    pointAdjustments: [],
    playoffSeasonId: null,
    parentSeasonId: null,
    bracket: null,
    championTeamId: null,
    createdAt: Date.now(),
    ...overrides,
  };
}

export function buildGame({
  homeTeam = buildTeam(),
  awayTeam = buildTeam({ name: 'Blizzard', shortName: 'BLZ' }),
  ...overrides
}: Partial<Game> = {}): Game {
  const game = buildScheduledGame({
    id: randomUUID(),
    seasonId: randomUUID(),
    homeTeam,
    awayTeam,
    startsAt: Date.now() + DAY_MS,
    rink: 'Mokdong Ice Rink',
  });
  return { ...game, ...overrides };
}

export function buildGameResult(overrides: Partial<GameResult> = {}): GameResult {
  return {
    homeTeamId: 'home',
    awayTeamId: 'away',
    homeScore: 1,
    awayScore: 0,
    decidedIn: 'reg',
    forfeitedTeamIds: [],
    forfeitReason: null,
    startsAtMs: Date.now() - DAY_MS,
    ...overrides,
  };
}
