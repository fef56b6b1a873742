import type { GameFilter } from './api';

export const gameKeys = {
  game: (gameId: string) => ['game', gameId] as const,
  sheet: (gameId: string, sheetId: string | null) => ['sheet', gameId, sheetId] as const,
  events: (gameId: string, sheetId: string) => ['events', gameId, sheetId] as const,
  displayNames: (userIds: string[]) => ['displayNames', userIds] as const,
  // The time bounds move with the clock. With their values in the key, no list would be found after a restart.
  list: ({ startsAfter, startsUntil, ...filter }: GameFilter, pageSize: number) =>
    [
      'games',
      { ...filter, hasStartsAfter: Boolean(startsAfter), hasStartsUntil: Boolean(startsUntil), pageSize },
    ] as const,
};
