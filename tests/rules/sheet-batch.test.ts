import { randomUUID } from 'node:crypto';

import { type DocumentData, writeBatch } from 'firebase/firestore';

import { LIMITS } from '@domain/limits';

import {
  getClient,
  getReference,
  isAllowed,
  type Role,
  ROLES,
  setUpRulesEnvironment,
} from './rules-environment';
import { buildGoalFields, buildSheetFields } from './stored-documents';

setUpRulesEnvironment();

type Options = {
  role?: Role;
  gameId?: string;
  eventCount?: number;
  sheetFields?: DocumentData;
  eventFields?: DocumentData;
};

function tryCommitSheet({
  role = 'staff',
  gameId = 'scheduled',
  eventCount = 1,
  sheetFields,
  eventFields,
}: Options): Promise<boolean> {
  const sheetId = randomUUID();
  const batch = writeBatch(getClient(role));
  batch.set(getReference(role, `games/${gameId}/sheets/${sheetId}`), {
    ...buildSheetFields(role),
    ...sheetFields,
  });
  for (let eventIndex = 0; eventIndex < eventCount; eventIndex += 1) {
    batch.set(getReference(role, `games/${gameId}/events/${sheetId}_${eventIndex}`), {
      ...buildGoalFields(role, sheetId),
      ...eventFields,
    });
  }
  return isAllowed(batch.commit());
}

it.each(ROLES)('allows a sheet with its events only from either team’s staff: %s', async (role) => {
  expect(await tryCommitSheet({ role })).toBe(role === 'staff' || role === 'opponentStaff');
});

it.each([
  ['returned', true],
  ['awaiting_review', false],
  ['final', false],
  ['cancelled', false],
])('decides a sheet for a game with status %s: %s', async (gameId, expected) => {
  expect(await tryCommitSheet({ gameId })).toBe(expected);
});

it('allows the largest sheet in one batch', async () => {
  expect(
    await tryCommitSheet({
      role: 'opponentStaff',
      eventCount: LIMITS.sheet.goalCount + LIMITS.sheet.penaltyCount,
    }),
  ).toBe(true);
});

it.each([
  { submittedBy: 'opponentStaff' },
  { photoKeys: [] },
  { photoKeys: ['1', '2', '3', '4', '5'] },
  { decidedIn: 'forfeit' },
])('denies a sheet with %j', async (sheetFields) => {
  expect(await tryCommitSheet({ sheetFields })).toBe(false);
});

it.each([
  { submittedBy: 'opponentStaff' },
  { sheetId: 'accepted' },
  { sheetId: 'missing' },
  { teamId: 'other' },
  { period: 5 },
  { timeSec: -1 },
])('denies an event with %j', async (eventFields) => {
  expect(await tryCommitSheet({ eventFields })).toBe(false);
});
