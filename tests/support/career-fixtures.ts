import { collections } from '@functions/lib/collections';
import { firestore } from '@functions/lib/firestore';

import type { PlayerSeason } from './career-builders';

export async function insertPlayerSeason({
  season,
  stats,
  standings,
  leaderboard,
}: PlayerSeason): Promise<void> {
  await firestore
    .batch()
    .create(collections.seasons.doc(season.id), season)
    .create(collections.playerSeasonStats.doc(stats.id), stats)
    .create(collections.standings.doc(season.id), standings)
    .create(collections.leaderboards.doc(season.id), leaderboard)
    .commit();
}
