import { randomUUID } from 'node:crypto';

import { type DocumentData, serverTimestamp, setDoc, Timestamp, updateDoc } from 'firebase/firestore';

import { LIMITS } from '@domain/limits';

import {
  getReference,
  isAllowed,
  type Role,
  setUpRulesEnvironment,
  storeDocuments,
} from './rules-environment';
import {
  buildAttendanceFields,
  buildCommentFields,
  buildPostFields,
  buildReportFields,
  buildTeamPostFields,
  buildUserFields,
  STORED_DOCUMENTS,
} from './stored-documents';

setUpRulesEnvironment();

const PAST_TIME = Timestamp.fromMillis(0);

/** As the owner, creates the stored document at `path` with `overrides`. */
async function tryCreateDocument(path: string, overrides: DocumentData): Promise<boolean> {
  await storeDocuments({ [path]: null });
  const isCreated = await isAllowed(
    setDoc(getReference('player', path), { ...STORED_DOCUMENTS[path], ...overrides }),
  );
  await storeDocuments({ [path]: STORED_DOCUMENTS[path] ?? null });
  return isCreated;
}

function tryAddDocument(role: Role, collectionPath: string, fields: DocumentData): Promise<boolean> {
  return isAllowed(setDoc(getReference(role, `${collectionPath}/${randomUUID()}`), fields));
}

it.each<[string, DocumentData]>([
  ['users/player', { isOperator: true }],
  ['users/player', { email: 'operator@example.com' }],
  ['users/player', { consent: { version: '1', isAtLeast14: false } }],
  ['profiles/player', { heightCm: 180 }],
  ['profiles/player', { jersey: 100 }],
  ['profiles/player', { displayName: '  ' }],
  ['profiles/player', { photoKey: '../other' }],
  ['profiles/player/private/measurements', { heightCm: 999 }],
  ['games/scheduled/attendance/home_player', { answer: 'late' }],
  ['games/scheduled/attendance/home_player', { position: 'G' }],
  ['games/scheduled/attendance/home_player', { userId: 'staff' }],
  ['games/scheduled/attendance/home_player', { gameStartsAt: PAST_TIME }],
  ['posts/global', { authorId: 'staff' }],
  ['posts/global', { author: { displayName: 'staff', photoKey: null } }],
  ['posts/global', { likeCount: 5 }],
  ['posts/global', { commentCount: 5 }],
  ['posts/global', { createdAt: PAST_TIME }],
  ['posts/global', { priceKrw: 1000 }],
  ['posts/global', { photoKeys: ['1', '2', '3', '4', '5', '6'] }],
  ['posts/global', { unknownField: true }],
  ['posts/market', { priceKrw: -1 }],
  ['posts/global/comments/comment', { authorId: 'staff' }],
  ['posts/global/likes/player', { userId: 'staff' }],
  ['posts/market/privateComments/comment', { readerIds: ['player', 'stranger', 'staff'] }],
  ['posts/market/privateComments/comment', { readerIds: ['staff', 'player'] }],
  ['reports/report', { reporterId: 'staff' }],
  ['reports/report', { status: 'removed' }],
  ['inquiries/inquiry', { userId: 'staff' }],
  ['inquiries/inquiry', { reply: 'Reply' }],
  ['inquiries/inquiry', { status: 'answered' }],
  ['alertPrefs/player', { new_game: 'off' }],
  ['alertPrefs/player', { unknown_type: true }],
])('denies the owner creating %s with %j', async (path, overrides) => {
  expect(await tryCreateDocument(path, overrides)).toBe(false);
});

it.each<[string, DocumentData]>([
  ['users/player', { isOperator: true }],
  ['users/player', { suspendedAt: PAST_TIME }],
  ['posts/global', { likeCount: 5, editedAt: serverTimestamp() }],
  ['posts/global', { isNotice: true, editedAt: serverTimestamp() }],
  ['posts/global', { authorId: 'staff', editedAt: serverTimestamp() }],
  ['posts/global', { body: 'Edited without editedAt' }],
  ['posts/team', { board: 'global', teamId: null, editedAt: serverTimestamp() }],
  ['posts/global/comments/comment', { authorId: 'staff', editedAt: serverTimestamp() }],
  ['posts/market/privateComments/comment', { readerIds: ['player', 'staff'], editedAt: serverTimestamp() }],
  ['alerts/alert', { read: true, targetId: 'other' }],
])('denies the owner updating %s with %j', async (path, changes) => {
  expect(await isAllowed(updateDoc(getReference('player', path), changes))).toBe(false);
});

describe.each([
  ['profiles/player', 'displayName', LIMITS.profile.nameLength],
  ['posts/global', 'title', LIMITS.post.titleLength],
  ['posts/global', 'body', LIMITS.post.bodyLength],
  ['posts/global/comments/comment', 'body', LIMITS.comment.bodyLength],
  ['reports/report', 'detail', LIMITS.report.detailLength],
  ['inquiries/inquiry', 'body', LIMITS.inquiry.bodyLength],
])('%s %s', (path, fieldName, maxLength) => {
  it(`accepts ${maxLength} Hangul syllables`, async () => {
    expect(await tryCreateDocument(path, { [fieldName]: '빙'.repeat(maxLength) })).toBe(true);
  });

  it('denies one more', async () => {
    expect(await tryCreateDocument(path, { [fieldName]: '빙'.repeat(maxLength + 1) })).toBe(false);
  });
});

it.each([
  ['staff', 'team', true],
  ['player', 'team', false],
  ['operator', 'global', true],
  ['staff', 'global', false],
] as const)('decides a notice by %s on the %s board: %s', async (role, board, expected) => {
  const post = board === 'team' ? buildTeamPostFields(role) : buildPostFields(role);

  expect(await tryAddDocument(role, 'posts', { ...post, isNotice: true })).toBe(expected);
});

it.each([
  ['posts', buildPostFields('otherStaff')],
  ['posts/global/comments', buildCommentFields('otherStaff')],
])('denies a suspended user writing to %s', async (collectionPath, fields) => {
  await storeDocuments({ 'users/otherStaff': { ...buildUserFields('otherStaff'), suspendedAt: PAST_TIME } });

  expect(await tryAddDocument('otherStaff', collectionPath, fields)).toBe(false);
});

it('denies a report of a post that the reporter cannot read', async () => {
  expect(
    await tryAddDocument('stranger', 'reports', { ...buildReportFields('stranger'), postId: 'team' }),
  ).toBe(false);
});

it.each(['games/final/attendance/home_player', 'games/scheduled/attendance/home_staff'])(
  'denies a player answering at %s',
  async (path) => {
    expect(await isAllowed(setDoc(getReference('player', path), buildAttendanceFields('player')))).toBe(
      false,
    );
  },
);
