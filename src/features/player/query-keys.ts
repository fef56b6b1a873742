export const playerKeys = {
  careerStats: (userId: string) => ['careerStats', userId] as const,
  careerSeasons: (seasonIds: string[] | undefined) => ['careerSeasons', seasonIds] as const,
  activeSeasons: (teamIds: string[]) => ['ownActiveSeasons', teamIds] as const,
  activeSeasonStats: (seasonIds: string[]) => ['ownActiveSeasonStats', seasonIds] as const,
};
