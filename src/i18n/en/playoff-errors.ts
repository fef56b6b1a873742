import type { PlayoffErrorReason } from '@domain/playoff/error-reasons';

export const playoffErrors: Record<PlayoffErrorReason, string> = {
  next_playoff_game_final: 'The winner cannot change, because the next playoff game is already final.',
};
