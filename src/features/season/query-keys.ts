export const seasonKeys = {
  season: (seasonId: string) => ['season', seasonId] as const,
  standings: (seasonId: string) => ['standings', seasonId] as const,
  leaderboard: (seasonId: string) => ['leaderboard', seasonId] as const,
};
