import { useMemo } from 'react';

import { createNameSearch } from '@domain/search/name-search';
import type { PlayerEntry, TeamEntry } from '@domain/search/types';

/** The teams whose name or short name matches `searchText`, or all of them when it is blank. */
export function useMatchingTeams(teams: TeamEntry[], searchText: string): TeamEntry[] {
  const searchTeams = useMemo(
    () => createNameSearch(teams, (team) => `${team.name}/${team.shortName}`),
    [teams],
  );
  return searchTeams(searchText);
}

export function useMatchingPlayers(players: PlayerEntry[], searchText: string): PlayerEntry[] {
  const searchPlayers = useMemo(() => createNameSearch(players, (player) => player.displayName), [players]);
  return searchPlayers(searchText);
}
