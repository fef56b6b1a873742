import { type DocumentData, serverTimestamp, Timestamp } from 'firebase/firestore';

// Each builder returns the fields that the app writes for `userId`, which the rules accept.

const GAME_STARTS_AT = Timestamp.fromMillis(Date.UTC(2027, 2, 6));

export function buildUserFields(userId: string) {
  return {
    email: `${userId}@example.com`,
    language: 'ko',
    consent: { version: '1', isAtLeast14: true },
    blockedUserIds: [],
    isOperator: false,
    suspendedAt: null,
    createdAt: serverTimestamp(),
  };
}

export function buildProfileFields(userId: string) {
  return { displayName: userId, searchName: userId, position: 'F', hand: 'L', jersey: 17, photoKey: null };
}

export function buildSheetFields(userId: string) {
  return {
    photoKeys: ['photo'],
    lineup: [],
    goalieLines: [],
    decidedIn: 'reg',
    shootoutWinnerTeamId: null,
    isGoallessConfirmed: false,
    submittedBy: userId,
    submittedAt: serverTimestamp(),
  };
}

export function buildGoalFields(userId: string, sheetId: string) {
  return {
    type: 'goal',
    sheetId,
    submittedBy: userId,
    rowIndex: 0,
    teamId: 'home',
    period: 1,
    timeSec: 60,
    scorerId: null,
    assist1Id: null,
    assist2Id: null,
  };
}

export function buildAttendanceFields(userId: string) {
  return {
    teamId: 'home',
    userId,
    answer: 'going',
    position: 'F',
    gameStartsAt: GAME_STARTS_AT,
    updatedAt: serverTimestamp(),
  };
}

export function buildCommentFields(userId: string) {
  return {
    authorId: userId,
    author: { displayName: userId, photoKey: null },
    body: 'Body',
    createdAt: serverTimestamp(),
    editedAt: null,
  };
}

export function buildPostFields(userId: string) {
  return {
    ...buildCommentFields(userId),
    board: 'global',
    teamId: null,
    title: 'Title',
    photoKeys: [],
    thumbnailKey: null,
    category: null,
    priceKrw: null,
    saleStatus: null,
    isNotice: false,
    likeCount: 0,
    commentCount: 0,
    deleted: false,
  };
}

export function buildTeamPostFields(userId: string) {
  return { ...buildPostFields(userId), board: 'team', teamId: 'home' };
}

export function buildMarketPostFields(userId: string) {
  return {
    ...buildPostFields(userId),
    board: 'market',
    category: 'skates',
    priceKrw: 150_000,
    saleStatus: 'selling',
  };
}

/** A comment between the seller "player" and the buyer "stranger". */
export function buildPrivateCommentFields(userId: string) {
  return { ...buildCommentFields(userId), readerIds: ['player', 'stranger'] };
}

export function buildLikeFields(userId: string) {
  return { userId, createdAt: serverTimestamp() };
}

export function buildReportFields(userId: string) {
  return {
    reporterId: userId,
    postId: 'global',
    commentId: null,
    reason: 'spam',
    detail: '',
    status: 'open',
    createdAt: serverTimestamp(),
  };
}

export function buildInquiryFields(userId: string) {
  return {
    userId,
    category: 'bug',
    body: 'Body',
    reply: null,
    status: 'open',
    createdAt: serverTimestamp(),
    answeredAt: null,
  };
}

function buildGameDocuments(status: string): Record<string, DocumentData> {
  return {
    [`games/${status}`]: {
      status,
      homeTeamId: 'home',
      awayTeamId: 'away',
      teamIds: ['home', 'away'],
      startsAt: GAME_STARTS_AT,
      sheetId: 'accepted',
    },
    [`games/${status}/sheets/accepted`]: buildSheetFields('staff'),
    [`games/${status}/events/accepted`]: buildGoalFields('staff', 'accepted'),
    [`games/${status}/events/replaced`]: buildGoalFields('staff', 'replaced'),
  };
}

function buildAccountDocuments(
  userId: string,
  membership?: { teamId: string; role: string; status: string },
): Record<string, DocumentData> {
  return {
    [`users/${userId}`]: { ...buildUserFields(userId), isOperator: userId === 'operator' },
    [`profiles/${userId}`]: buildProfileFields(userId),
    ...(membership && {
      [`memberships/${membership.teamId}_${userId}`]: { ...membership, userId, position: 'F' },
    }),
  };
}

/** By path. A game's id is its status, a post's id is its board, and "player" owns every personal document. */
export const STORED_DOCUMENTS: Record<string, DocumentData> = {
  ...buildAccountDocuments('stranger'),
  ...buildAccountDocuments('operator'),
  ...buildAccountDocuments('revokedOperator'),
  ...buildAccountDocuments('pending', { teamId: 'home', role: 'player', status: 'pending' }),
  ...buildAccountDocuments('player', { teamId: 'home', role: 'player', status: 'approved' }),
  ...buildAccountDocuments('departed', { teamId: 'home', role: 'manager', status: 'left' }),
  ...buildAccountDocuments('staff', { teamId: 'home', role: 'captain', status: 'approved' }),
  ...buildAccountDocuments('opponentStaff', { teamId: 'away', role: 'coach', status: 'approved' }),
  ...buildAccountDocuments('otherStaff', { teamId: 'other', role: 'head_coach', status: 'approved' }),
  ...buildGameDocuments('scheduled'),
  ...buildGameDocuments('awaiting_review'),
  ...buildGameDocuments('returned'),
  ...buildGameDocuments('final'),
  ...buildGameDocuments('cancelled'),
  'games/final/history/entry': { action: 'published' },
  'games/scheduled/attendance/home_player': buildAttendanceFields('player'),
  'profiles/player/private/measurements': { heightCm: 180, weightKg: 80 },
  'posts/global': buildPostFields('player'),
  'posts/global/comments/comment': buildCommentFields('player'),
  'posts/global/likes/player': buildLikeFields('player'),
  'posts/team': buildTeamPostFields('player'),
  'posts/team/comments/comment': buildCommentFields('player'),
  'posts/team/likes/player': buildLikeFields('player'),
  'posts/market': buildMarketPostFields('player'),
  'posts/market/privateComments/comment': buildPrivateCommentFields('player'),
  'posts/deleted': { ...buildPostFields('player'), deleted: true },
  'posts/deleted/comments/comment': buildCommentFields('player'),
  'reports/report': buildReportFields('player'),
  'inquiries/inquiry': buildInquiryFields('player'),
  'alerts/alert': { userId: 'player', read: false, targetId: 'final' },
  'alertPrefs/player': { new_game: true },
  'deviceTokens/token': { userId: 'player', token: 'token' },
  'teams/home': { createdBy: 'player' },
  'leagues/league': {},
  'seasons/season': {},
  'standings/season': {},
  'leaderboards/season': {},
  'boxScores/final': {},
  'playerSeasonStats/season_player': { userId: 'player' },
  'searchIndex/shard': {},
  'accountTombstones/deletedUser': {},
  'media/photo': { ownerId: 'player' },
  'media/photo/chunks/0': {},
  'alertRequests/request': {},
  'posts/global/countedLikes/player': {},
  'posts/global/countedComments/comment': {},
  'rateLimits/player_createTeam': { userId: 'player' },
};
