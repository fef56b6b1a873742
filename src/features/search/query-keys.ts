export const searchKeys = {
  teams: ['searchIndex', 'teams'] as const,
  players: ['searchIndex', 'players'] as const,
};
