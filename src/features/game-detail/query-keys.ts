export const gameDetailKeys = {
  boxScore: (gameId: string) => ['boxScore', gameId] as const,
  history: (gameId: string) => ['gameHistory', gameId] as const,
};
