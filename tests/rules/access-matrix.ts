import { type DocumentData, type QueryConstraint, serverTimestamp, where } from 'firebase/firestore';

import { type Role, ROLES } from './rules-environment';
import {
  buildAttendanceFields,
  buildCommentFields,
  buildGoalFields,
  buildInquiryFields,
  buildLikeFields,
  buildMarketPostFields,
  buildPostFields,
  buildPrivateCommentFields,
  buildReportFields,
  buildSheetFields,
  buildTeamPostFields,
} from './stored-documents';

export const OPERATIONS = ['get', 'list', 'create', 'update', 'delete'] as const;
export type Operation = (typeof OPERATIONS)[number];

export type AccessCase = {
  /** One of STORED_DOCUMENTS. */
  path: string;
  /** The roles that may run each operation. An absent operation is denied to every role. */
  allowed: Partial<Record<Operation, Role[]>>;
  listFilters?: QueryConstraint[];
  /** What a role creates as its own. By default it tries to create the stored document. */
  buildOwnFields?(role: Role): DocumentData;
  buildOwnPath?(role: Role): string;
  changes?: DocumentData;
};

const SIGNED_IN = ROLES.filter((role) => role !== 'signedOut');
const EXISTING_USERS = SIGNED_IN.filter((role) => role !== 'deletedUser');
const OWNER: Role[] = ['player'];
const MEMBERS: Role[] = ['player', 'staff'];
const GAME_STAFF: Role[] = ['staff', 'opponentStaff'];

function allowReads(roles: Role[]) {
  return { get: roles, list: roles };
}

const TEXT_EDIT = { body: 'Edited', editedAt: serverTimestamp() };
const IS_OWNED = where('userId', '==', 'player');
const IS_NOT_DELETED = where('deleted', '==', false);
const IS_HOME_TEAM = where('teamId', '==', 'home');

const PUBLIC_PATHS = [
  'teams/home',
  'leagues/league',
  'seasons/season',
  'standings/season',
  'leaderboards/season',
  'boxScores/final',
  'playerSeasonStats/season_player',
  'searchIndex/shard',
  'games/scheduled',
  'games/final/history/entry',
];
const SERVER_ONLY_PATHS = [
  'accountTombstones/deletedUser',
  'media/photo',
  'media/photo/chunks/0',
  'alertRequests/request',
  'posts/global/countedLikes/player',
  'posts/global/countedComments/comment',
  'rateLimits/player_createTeam',
];

export const ACCESS_CASES: AccessCase[] = [
  ...PUBLIC_PATHS.map((path) => ({ path, allowed: allowReads(SIGNED_IN) })),
  ...SERVER_ONLY_PATHS.map((path) => ({ path, allowed: {} })),
  {
    path: 'users/player',
    changes: { language: 'en' },
    allowed: { get: [...OWNER, 'operator'], list: ['operator'], create: OWNER, update: OWNER },
  },
  {
    path: 'profiles/player',
    changes: { jersey: 9 },
    allowed: { ...allowReads(SIGNED_IN), create: OWNER, update: OWNER },
  },
  {
    path: 'profiles/player/private/measurements',
    changes: { heightCm: 181 },
    allowed: { get: OWNER, create: OWNER, update: OWNER },
  },
  {
    path: 'memberships/home_player',
    listFilters: [IS_HOME_TEAM, where('status', '==', 'approved')],
    changes: { role: 'head_coach' },
    allowed: allowReads(SIGNED_IN),
  },
  {
    path: 'memberships/home_pending',
    listFilters: [IS_HOME_TEAM, where('status', '==', 'pending')],
    changes: { status: 'approved' },
    allowed: { get: ['pending', 'staff'], list: ['staff'] },
  },
  {
    path: 'memberships/home_departed',
    listFilters: [IS_HOME_TEAM, where('status', '==', 'left')],
    changes: { status: 'approved' },
    allowed: { get: ['departed', 'staff'], list: ['staff'] },
  },
  {
    path: 'games/scheduled/sheets/accepted',
    buildOwnFields: buildSheetFields,
    changes: { decidedIn: 'ot' },
    allowed: { ...allowReads([...GAME_STAFF, 'operator']), create: GAME_STAFF },
  },
  {
    path: 'games/final/sheets/accepted',
    buildOwnFields: buildSheetFields,
    allowed: allowReads([...GAME_STAFF, 'operator']),
  },
  {
    path: 'games/returned/events/accepted',
    listFilters: [where('sheetId', '==', 'accepted')],
    buildOwnFields: (role) => buildGoalFields(role, 'accepted'),
    changes: { timeSec: 61 },
    allowed: allowReads([...GAME_STAFF, 'operator']),
  },
  {
    path: 'games/awaiting_review/events/accepted',
    listFilters: [where('sheetId', '==', 'accepted')],
    allowed: allowReads([...GAME_STAFF, 'operator']),
  },
  {
    path: 'games/final/events/accepted',
    listFilters: [where('sheetId', '==', 'accepted')],
    allowed: allowReads(SIGNED_IN),
  },
  { path: 'games/final/events/replaced', allowed: allowReads([...GAME_STAFF, 'operator']) },
  {
    path: 'games/scheduled/attendance/home_player',
    listFilters: [IS_HOME_TEAM],
    buildOwnPath: (role) => `games/scheduled/attendance/home_${role}`,
    buildOwnFields: buildAttendanceFields,
    changes: { answer: 'maybe', updatedAt: serverTimestamp() },
    allowed: { ...allowReads(MEMBERS), create: MEMBERS, update: OWNER },
  },
  {
    path: 'posts/global',
    listFilters: [IS_NOT_DELETED, where('board', '==', 'global')],
    buildOwnFields: buildPostFields,
    changes: TEXT_EDIT,
    allowed: { ...allowReads(SIGNED_IN), create: EXISTING_USERS, update: OWNER },
  },
  {
    path: 'posts/market',
    listFilters: [IS_NOT_DELETED, where('board', '==', 'market')],
    buildOwnFields: buildMarketPostFields,
    changes: { saleStatus: 'sold' },
    allowed: { ...allowReads(SIGNED_IN), create: EXISTING_USERS, update: OWNER },
  },
  {
    path: 'posts/team',
    listFilters: [IS_NOT_DELETED, where('board', '==', 'team'), IS_HOME_TEAM],
    buildOwnFields: buildTeamPostFields,
    changes: { deleted: true },
    allowed: { ...allowReads([...MEMBERS, 'operator']), create: MEMBERS, update: OWNER },
  },
  {
    path: 'posts/deleted',
    listFilters: [where('board', '==', 'global')],
    changes: { deleted: false },
    allowed: {},
  },
  {
    path: 'posts/global/comments/comment',
    buildOwnFields: buildCommentFields,
    changes: TEXT_EDIT,
    allowed: { ...allowReads(SIGNED_IN), create: EXISTING_USERS, update: OWNER, delete: OWNER },
  },
  {
    path: 'posts/team/comments/comment',
    buildOwnFields: buildCommentFields,
    changes: TEXT_EDIT,
    allowed: {
      ...allowReads([...MEMBERS, 'operator']),
      create: [...MEMBERS, 'operator'],
      update: OWNER,
      delete: OWNER,
    },
  },
  {
    path: 'posts/deleted/comments/comment',
    buildOwnFields: buildCommentFields,
    changes: TEXT_EDIT,
    allowed: { delete: OWNER },
  },
  {
    path: 'posts/market/privateComments/comment',
    listFilters: [where('readerIds', 'array-contains', 'stranger')],
    buildOwnFields: buildPrivateCommentFields,
    changes: TEXT_EDIT,
    allowed: {
      get: ['stranger', 'player'],
      list: ['stranger'],
      create: ['stranger', 'player'],
      update: OWNER,
      delete: OWNER,
    },
  },
  {
    path: 'posts/global/likes/player',
    buildOwnPath: (role) => `posts/global/likes/${role}`,
    buildOwnFields: buildLikeFields,
    allowed: { ...allowReads(SIGNED_IN), create: EXISTING_USERS, delete: OWNER },
  },
  {
    path: 'posts/team/likes/player',
    buildOwnPath: (role) => `posts/team/likes/${role}`,
    buildOwnFields: buildLikeFields,
    allowed: { ...allowReads([...MEMBERS, 'operator']), create: [...MEMBERS, 'operator'], delete: OWNER },
  },
  {
    path: 'reports/report',
    listFilters: [where('reporterId', '==', 'player')],
    buildOwnFields: buildReportFields,
    changes: { status: 'dismissed' },
    allowed: { ...allowReads([...OWNER, 'operator']), create: EXISTING_USERS },
  },
  {
    path: 'inquiries/inquiry',
    listFilters: [IS_OWNED],
    buildOwnFields: buildInquiryFields,
    changes: { reply: 'Reply', status: 'answered' },
    allowed: { ...allowReads([...OWNER, 'operator']), create: EXISTING_USERS },
  },
  {
    path: 'alerts/alert',
    listFilters: [IS_OWNED],
    changes: { read: true },
    allowed: { ...allowReads(OWNER), update: OWNER },
  },
  {
    path: 'alertPrefs/player',
    changes: { new_game: false },
    allowed: { get: OWNER, create: OWNER, update: OWNER },
  },
  { path: 'deviceTokens/token', listFilters: [IS_OWNED], allowed: { ...allowReads(OWNER), delete: OWNER } },
];
