import { fetchDocument, watchDocument } from '@/lib/firestore';
import type { LiveSource } from '@/lib/use-live-query';
import type { Season } from '@domain/season/types';
import type { Standings } from '@domain/standings/types';
import type { Leaderboard } from '@domain/statistics/types';

export function watchSeason(seasonId: string): LiveSource<Season | null> {
  return watchDocument(`seasons/${seasonId}`);
}

export function fetchSeason(seasonId: string): Promise<Season | null> {
  return fetchDocument(`seasons/${seasonId}`);
}

export function watchStandings(seasonId: string): LiveSource<Standings | null> {
  return watchDocument(`standings/${seasonId}`);
}

export function watchLeaderboard(seasonId: string): LiveSource<Leaderboard | null> {
  return watchDocument(`leaderboards/${seasonId}`);
}
