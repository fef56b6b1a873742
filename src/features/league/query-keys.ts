export const leagueKeys = {
  leagues: ['leagues'] as const,
  seasons: (leagueId: string) => ['leagueSeasons', leagueId] as const,
};
