import { buildSearchName } from './name-search';
import type { PlayerEntry, SearchShard, TeamEntry } from './types';

/** Code point order is alphabetical for Hangul, and far faster on Hermes than localeCompare. */
function sortByName<Item>(items: Item[], getName: (item: Item) => string): Item[] {
  return items
    .map((item) => ({ item, sortKey: buildSearchName(getName(item)) }))
    .sort((first, second) => Number(first.sortKey > second.sortKey) - Number(first.sortKey < second.sortKey))
    .map(({ item }) => item);
}

export function listTeamEntries(shard: SearchShard | null): TeamEntry[] {
  return sortByName(Object.values(shard?.teams ?? {}), (team) => team.name);
}

export function listPlayerEntries(shards: (SearchShard | null)[]): PlayerEntry[] {
  const players = shards.flatMap((shard) => Object.values(shard?.players ?? {}));
  return sortByName(players, (player) => player.displayName);
}
