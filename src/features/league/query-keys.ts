export const leagueKeys = {
  leagues: ['leagues'] as const,
  seasons: (leagueId: string, pageSize: number) => ['leagueSeasons', leagueId, pageSize] as const,
};
