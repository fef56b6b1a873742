import { createHash, randomUUID } from 'node:crypto';

import { getPlayerShardId, PLAYER_SHARD_IDS } from './shards';
import type { PlayerEntry, TeamEntry } from './types';
import { LIMITS } from '../limits';

const MAX_DOCUMENT_BYTE_COUNT = 2 ** 20;
const AUTH_USER_ID_LENGTH = 28;
const USER_IDS = Array.from({ length: 10_000 }, (_, index) =>
  createHash('sha256').update(String(index)).digest('hex').slice(0, AUTH_USER_ID_LENGTH),
);

/** JSON's quotes and separators make this an upper bound of the stored size of such entries. */
function estimateShardByteCount(entries: { id: string }[]): number {
  return Buffer.byteLength(JSON.stringify(Object.fromEntries(entries.map((entry) => [entry.id, entry]))));
}

it('assigns user ids to exactly the shards that the app reads', () => {
  expect(new Set(USER_IDS.map(getPlayerShardId))).toEqual(new Set(PLAYER_SHARD_IDS));
});

it('fits 10,000 players with the longest name, a photo and three teams within the document limit', () => {
  const players = USER_IDS.map((id): PlayerEntry => ({
    id,
    displayName: '김'.repeat(LIMITS.profile.nameLength),
    photoKey: randomUUID(),
    position: 'F',
    jersey: 99,
    uniforms: [97, 98, 99].map((jersey) => ({ teamId: randomUUID(), jersey })),
  }));

  const byteCounts = PLAYER_SHARD_IDS.map((shardId) =>
    estimateShardByteCount(players.filter((player) => getPlayerShardId(player.id) === shardId)),
  );

  expect(Math.max(...byteCounts)).toBeLessThan(MAX_DOCUMENT_BYTE_COUNT);
});

it('fits 450 teams with the longest names and a logo within the document limit', () => {
  const teams = Array.from({ length: 450 }, (): TeamEntry => ({
    id: randomUUID(),
    name: '팀'.repeat(LIMITS.team.nameLength),
    shortName: '블랙이글즈',
    logoKey: randomUUID(),
    memberCount: LIMITS.team.memberCount,
  }));

  expect(estimateShardByteCount(teams)).toBeLessThan(MAX_DOCUMENT_BYTE_COUNT);
});
