import { decodeDocument } from '@domain/document';
import { listPlayerRows, type PlayerRow } from '@domain/leaders/player-rows';
import type { Season } from '@domain/season/types';
import { calculateStandings } from '@domain/standings/calculate-standings';
import type { Standings, StandingsRow } from '@domain/standings/types';
import type { Leaderboard } from '@domain/statistics/types';
import { doc, getDocFromServer, Timestamp } from 'firebase/firestore';

import type { Client } from '../emulator/client';

export type SeasonTables = { standingsRows: StandingsRow[]; playerRows: PlayerRow[] };

export async function fetchDocument<Model>({ firestore }: Client, path: string): Promise<Model> {
  const snapshot = await getDocFromServer(doc(firestore, path));
  if (!snapshot.exists()) throw new Error(`Document ${path} does not exist.`);
  return decodeDocument(snapshot.id, snapshot.data(), Timestamp);
}

/** Reads the three documents that the season screen reads, and derives the same rows. */
export async function fetchTables(client: Client, seasonId: string): Promise<SeasonTables> {
  const [season, standings, leaderboard] = await Promise.all([
    fetchDocument<Season>(client, `seasons/${seasonId}`),
    fetchDocument<Standings>(client, `standings/${seasonId}`),
    fetchDocument<Leaderboard>(client, `leaderboards/${seasonId}`),
  ]);
  return {
    standingsRows: calculateStandings(Object.values(standings.results), season),
    playerRows: listPlayerRows(leaderboard),
  };
}
