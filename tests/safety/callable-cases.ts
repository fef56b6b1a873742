import { randomUUID } from 'node:crypto';

import { GOALLESS_CONTENT, type League, type Role, SIGNED_IN_ROLES } from './league-fixture';

type CallableCase = {
  name: string;
  /** The roles for which the call succeeds. */
  allowedRoles: readonly Role[];
  buildInput(league: League, role: Role): Record<string, unknown>;
};

const STAFF: Role[] = ['staff', 'headCoach'];
const SLOT = { startsAt: Date.UTC(2099, 0), rink: 'Anyang Ice Rink' };
const TEAM_DETAILS = { name: 'Night Owls', shortName: 'NOW', logoKey: null };

function buildMemberInput({ homeTeam, accounts }: League) {
  return { teamId: homeTeam.id, userId: accounts.teammate.userId };
}

const OPERATOR_INPUTS: Record<string, CallableCase['buildInput']> = {
  setOperatorRole: ({ accounts }) => ({ isOperator: true, email: accounts.requester.email }),
  removeBoardContent: ({ teamPost }) => ({ postId: teamPost.id, commentId: null }),
  resolveReport: ({ report }) => ({ reportId: report.id, status: 'dismissed' }),
  setUserSuspension: ({ accounts }) => ({ userId: accounts.teammate.userId, isSuspended: true }),
  replyToInquiry: ({ inquiry }) => ({ inquiryId: inquiry.id, reply: 'Fixed.' }),
  saveLeague: ({ season }) => ({ leagueId: season.leagueId, name: 'Renamed League' }),
  saveSeason: ({ season: { id, leagueId, divisionName, startsOn, endsOn, active, teamIds, rules } }) => ({
    seasonId: id,
    name: 'Spring',
    leagueId,
    divisionName,
    startsOn,
    endsOn,
    active,
    teamIds,
    rules,
  }),
  addPointAdjustment: ({ season, adjustment }) => ({
    seasonId: season.id,
    adjustment: { ...adjustment, id: randomUUID() },
  }),
  removePointAdjustment: ({ season, adjustment }) => ({ seasonId: season.id, adjustmentId: adjustment.id }),
  startPlayoffs: ({ season }) => ({
    seasonId: season.id,
    playoffSeasonId: randomUUID(),
    seededTeamIds: season.teamIds,
    slots: [{ startsAtMs: SLOT.startsAt, rink: SLOT.rink }],
  }),
  createGames: ({ season, homeTeam, awayTeam }) => ({
    seasonId: season.id,
    games: [{ ...SLOT, id: randomUUID(), homeTeamId: homeTeam.id, awayTeamId: awayTeam.id }],
  }),
  moveGame: ({ scheduledGame }) => ({ ...SLOT, gameId: scheduledGame.id }),
  cancelGame: ({ scheduledGame }) => ({ gameId: scheduledGame.id }),
  publishGame: ({ submittedGame }) => ({ gameId: submittedGame.id, sheetId: 'accepted' }),
  returnGameSheet: ({ submittedGame }) => ({
    gameId: submittedGame.id,
    sheetId: 'accepted',
    note: 'Unreadable.',
  }),
  publishOperatorSheet: ({ scheduledGame }) => ({
    gameId: scheduledGame.id,
    sheetId: randomUUID(),
    baseSheetId: null,
    content: GOALLESS_CONTENT,
    photoKeys: [],
    reason: null,
  }),
  recordForfeit: ({ scheduledGame, homeTeam }) => ({
    gameId: scheduledGame.id,
    forfeitedTeamIds: [homeTeam.id],
    reason: 'No show.',
  }),
  rebuildSeasonStats: ({ season }) => ({ seasonId: season.id }),
};

export const OPERATOR_CASES = Object.entries(OPERATOR_INPUTS).map(([name, buildInput]): CallableCase => ({
  name,
  buildInput,
  allowedRoles: ['operator'],
}));

export const CALLABLE_CASES: CallableCase[] = [
  ...OPERATOR_CASES,
  // It needs a recent sign-in, which no caller here has.
  { name: 'deleteAccount', allowedRoles: [], buildInput: () => ({}) },
  {
    name: 'registerDeviceToken',
    allowedRoles: SIGNED_IN_ROLES,
    buildInput: () => ({ token: randomUUID(), platform: 'ios' }),
  },
  {
    name: 'createTeam',
    allowedRoles: SIGNED_IN_ROLES,
    buildInput: () => ({ ...TEAM_DETAILS, teamId: randomUUID() }),
  },
  {
    name: 'requestToJoinTeam',
    allowedRoles: ['stranger', 'departed', 'otherStaff', 'operator', 'revokedOperator'],
    buildInput: ({ homeTeam }) => ({ teamId: homeTeam.id, jersey: 8, message: 'Hello' }),
  },
  {
    name: 'updateTeam',
    allowedRoles: ['headCoach'],
    buildInput: ({ homeTeam }) => ({ ...TEAM_DETAILS, teamId: homeTeam.id }),
  },
  {
    name: 'decideJoinRequest',
    allowedRoles: STAFF,
    buildInput: ({ homeTeam, accounts }) => ({
      teamId: homeTeam.id,
      userId: accounts.requester.userId,
      isApproved: true,
      jersey: 8,
    }),
  },
  {
    name: 'updateMember',
    allowedRoles: STAFF,
    buildInput: (league) => ({ ...buildMemberInput(league), jersey: 8, position: 'D' }),
  },
  { name: 'endMembership', allowedRoles: STAFF, buildInput: buildMemberInput },
  {
    name: 'setMemberRole',
    allowedRoles: ['headCoach'],
    buildInput: (league) => ({ ...buildMemberInput(league), role: 'coach' }),
  },
  {
    name: 'setPostNotice',
    allowedRoles: STAFF,
    buildInput: ({ teamPost }) => ({ postId: teamPost.id, isNotice: true }),
  },
  {
    name: 'submitGameSheet',
    allowedRoles: STAFF,
    buildInput: ({ scheduledGame }, role) => ({ gameId: scheduledGame.id, sheetId: role }),
  },
];
