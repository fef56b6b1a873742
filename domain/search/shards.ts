/** Teams have their own shard, so that listing them takes one read and downloads no players. */
export const TEAM_SHARD_ID = 'teams';

// A player entry takes about 280 bytes, so 10,000 players fill each shard to a third of Firestore's 1 MiB.
const PLAYER_SHARD_COUNT = 8;

function buildPlayerShardId(shardIndex: number): string {
  return `players-${shardIndex}`;
}

export const PLAYER_SHARD_IDS = Array.from({ length: PLAYER_SHARD_COUNT }, (_, shardIndex) =>
  buildPlayerShardId(shardIndex),
);

export function getPlayerShardId(userId: string): string {
  const checksum = [...userId].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return buildPlayerShardId(checksum % PLAYER_SHARD_COUNT);
}
