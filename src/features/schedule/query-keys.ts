import type { TimeRange } from '@domain/schedule/check-schedule';

export const scheduleKeys = {
  savedGames: (range: TimeRange | null) => ['schedule', 'savedGames', range] as const,
};
