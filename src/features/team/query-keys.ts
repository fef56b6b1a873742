export const teamKeys = {
  team: (teamId: string) => ['team', teamId] as const,
  joinRequests: (teamId: string) => ['team', teamId, 'joinRequests'] as const,
  championships: (teamId: string) => ['team', teamId, 'championships'] as const,
  activeSeasons: (teamId: string) => ['team', teamId, 'activeSeasons'] as const,
};
