import { limit, orderBy, query, where } from 'firebase/firestore';

import { fetchSeason } from '@/features/season';
import { getCollection, watchDocuments } from '@/lib/firestore';
import type { LiveSource } from '@/lib/use-live-query';
import { LIMITS } from '@domain/limits';
import type { Season } from '@domain/season/types';
import type { PlayerSeasonStats } from '@domain/statistics/types';

// A team can be in a regular season, its playoffs and the next season at once.
const ACTIVE_SEASON_LIMIT = 3;

/** Without `seasonIds`, the statistics of every season. */
export function watchSeasonStats(userId: string, seasonIds?: string[]): LiveSource<PlayerSeasonStats[]> {
  const conditions = [where('userId', '==', userId)];
  if (seasonIds) conditions.push(where('seasonId', 'in', seasonIds));
  return watchDocuments(
    query(getCollection('playerSeasonStats'), ...conditions, limit(LIMITS.profile.seasonCount)),
  );
}

export async function fetchSeasons(seasonIds: string[]): Promise<Season[]> {
  const seasons = await Promise.all(seasonIds.map(fetchSeason));
  return seasons.filter((season) => season !== null);
}

export function watchActiveSeasons(teamIds: string[]): LiveSource<Season[]> {
  return watchDocuments(
    query(
      getCollection('seasons'),
      where('teamIds', 'array-contains-any', teamIds),
      where('active', '==', true),
      orderBy('startsOn', 'desc'),
      limit(ACTIVE_SEASON_LIMIT),
    ),
  );
}
