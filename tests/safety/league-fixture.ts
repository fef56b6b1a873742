import { randomUUID } from 'node:crypto';

import { type Account, createAccount } from '@dev/emulator/accounts';
import type { SheetContent } from '@domain/sheet/types';
import type { Membership, Team } from '@domain/team/types';
import { collections } from '@functions/lib/collections';
import { insertInquiry } from '@tests/support/alert-fixtures';
import { insertPost, insertReport } from '@tests/support/board-fixtures';
import { buildMembership } from '@tests/support/builders';
import { insertGame, insertSeason, insertTeam } from '@tests/support/fixtures';
import type { TestCaller } from '@tests/support/run-callable';

/** Pending, player, departed, staff and headCoach refer to the home team. otherStaff's team is not in the game. */
export const SIGNED_IN_ROLES = [
  'stranger',
  'pending',
  'player',
  'departed',
  'staff',
  'headCoach',
  'otherStaff',
  'operator',
  'revokedOperator',
] as const;
export const ROLES = ['signedOut', ...SIGNED_IN_ROLES] as const;
export type Role = (typeof ROLES)[number];

/** The accounts of the roles, and of the teammate and requester on whom they act. */
export type Accounts = Record<(typeof SIGNED_IN_ROLES)[number] | 'teammate' | 'requester', Account>;

export async function createAccounts(): Promise<Accounts> {
  const entries = [...SIGNED_IN_ROLES, 'teammate', 'requester'].map(async (name) => [
    name,
    await createAccount({ isOperator: name === 'operator' }),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

/** Every caller signed in long ago. */
export function buildCaller(accounts: Accounts, role: Role): TestCaller | undefined {
  if (role === 'signedOut') return undefined;
  return {
    uid: accounts[role].userId,
    token: { auth_time: 0, is_operator: role === 'operator' || role === 'revokedOperator' },
  };
}

export const GOALLESS_CONTENT: SheetContent = {
  lineup: [],
  goals: [],
  penalties: [],
  goalieLines: [],
  decidedIn: 'reg',
  shootoutWinnerTeamId: null,
  isGoallessConfirmed: true,
};

function insertMembership(team: Team, { userId }: Account, overrides: Partial<Membership> = {}) {
  const membership = buildMembership({ team, userId, ...overrides });
  return collections.memberships.doc(membership.id).create(membership);
}

function insertSheet(gameId: string, id: string, submittedBy: string) {
  const { goals, penalties, ...sheetFields } = GOALLESS_CONTENT;
  return collections
    .sheets(gameId)
    .doc(id)
    .create({ ...sheetFields, id, submittedBy, photoKeys: ['photo'], submittedAt: Date.now() });
}

/** Keeps the reused accounts below the limit on teams for one user. */
async function deleteMemberships(accounts: Accounts): Promise<void> {
  const userIds = Object.values(accounts).map((account) => account.userId);
  const memberships = await collections.memberships.where('userId', 'in', userIds).get();
  await Promise.all(memberships.docs.map((membership) => membership.ref.delete()));
}

/** Inserts one of everything that a callable acts on. Each role has a stored sheet whose id is its name. */
export async function insertLeague(accounts: Accounts) {
  await deleteMemberships(accounts);
  const [homeTeam, awayTeam, otherTeam] = await Promise.all([insertTeam(), insertTeam(), insertTeam()]);
  const adjustment = { id: randomUUID(), teamId: awayTeam.id, points: -1, reason: 'Late roster' };
  const season = await insertSeason([homeTeam, awayTeam], { pointAdjustments: [adjustment] });
  const fixture = { seasonId: season.id, homeTeam, awayTeam };
  const [scheduledGame, submittedGame, teamPost, inquiry] = await Promise.all([
    insertGame(fixture),
    insertGame({ ...fixture, status: 'awaiting_review', sheetId: 'accepted' }),
    insertPost(accounts.teammate, { board: 'team', teamId: homeTeam.id }),
    insertInquiry({ userId: accounts.teammate.userId }),
  ]);
  const [report] = await Promise.all([
    insertReport({ postId: teamPost.id }),
    insertSheet(submittedGame.id, 'accepted', accounts.staff.userId),
    ...SIGNED_IN_ROLES.map((role) => insertSheet(scheduledGame.id, role, accounts[role].userId)),
    insertMembership(homeTeam, accounts.pending, { status: 'pending' }),
    insertMembership(homeTeam, accounts.requester, { status: 'pending' }),
    insertMembership(homeTeam, accounts.player),
    insertMembership(homeTeam, accounts.teammate),
    insertMembership(homeTeam, accounts.departed, { status: 'left', role: 'manager' }),
    insertMembership(homeTeam, accounts.staff, { role: 'captain' }),
    insertMembership(homeTeam, accounts.headCoach, { role: 'head_coach' }),
    insertMembership(otherTeam, accounts.otherStaff, { role: 'head_coach' }),
  ]);
  return {
    accounts,
    homeTeam,
    awayTeam,
    season,
    adjustment,
    scheduledGame,
    submittedGame,
    teamPost,
    report,
    inquiry,
  };
}

export type League = Awaited<ReturnType<typeof insertLeague>>;

/** The update time of each document that a callable could change, by path. */
export async function readDocumentVersions(league: League): Promise<Record<string, string | undefined>> {
  const { homeTeam, season, teamPost, report, inquiry, accounts } = league;
  const [games, memberships, ...documents] = await Promise.all([
    collections.games.where('seasonId', '==', season.id).get(),
    collections.memberships.where('teamId', '==', homeTeam.id).get(),
    collections.teams.doc(homeTeam.id).get(),
    collections.leagues.doc(season.leagueId).get(),
    collections.seasons.doc(season.id).get(),
    collections.standings.doc(season.id).get(),
    collections.posts.doc(teamPost.id).get(),
    collections.reports.doc(report.id).get(),
    collections.inquiries.doc(inquiry.id).get(),
    collections.users.doc(accounts.teammate.userId).get(),
  ]);
  return Object.fromEntries(
    [...games.docs, ...memberships.docs, ...documents].map((snapshot) => [
      snapshot.ref.path,
      snapshot.updateTime?.valueOf(),
    ]),
  );
}
