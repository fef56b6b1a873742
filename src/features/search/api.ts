import { fetchDocument, watchDocument } from '@/lib/firestore';
import { type LiveSource, mapLiveSource } from '@/lib/use-live-query';
import { listPlayerEntries, listTeamEntries } from '@domain/search/directory';
import { PLAYER_SHARD_IDS, TEAM_SHARD_ID } from '@domain/search/shards';
import type { PlayerEntry, SearchShard, TeamEntry } from '@domain/search/types';

export function watchTeamDirectory(): LiveSource<TeamEntry[]> {
  return mapLiveSource(watchDocument<SearchShard>(`searchIndex/${TEAM_SHARD_ID}`), listTeamEntries);
}

export async function fetchPlayerDirectory(): Promise<PlayerEntry[]> {
  const shards = await Promise.all(
    PLAYER_SHARD_IDS.map((shardId) => fetchDocument<SearchShard>(`searchIndex/${shardId}`)),
  );
  return listPlayerEntries(shards);
}
