export type PlayoffErrorReason =
  | 'next_playoff_game_final'
  | 'next_playoff_game_has_sheet'
  | 'playoff_game_order_invalid'
  | 'playoff_seeds_outdated'
  | 'playoff_winner_required'
  | 'playoffs_already_started';
