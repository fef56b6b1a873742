import type { PlayoffErrorReason } from '@domain/playoff/error-reasons';

export const playoffErrors: Record<PlayoffErrorReason, string> = {
  next_playoff_game_final:
    'The winner cannot change, because the next playoff game is already final. You can still correct this game with the same winner.',
  next_playoff_game_has_sheet:
    'The next playoff game has a sheet under review. Return that sheet first, then change the winner.',
  playoff_game_order_invalid: 'A game must start after the games that decide its teams.',
  playoff_seeds_outdated: 'The seeds do not match the current standings. Check them and try again.',
  playoff_winner_required: 'A playoff game needs a winner. It cannot be a tie or a double forfeit.',
  playoffs_already_started: 'This season’s playoffs have already started.',
};
