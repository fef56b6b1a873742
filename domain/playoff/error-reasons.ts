export type PlayoffErrorReason = 'next_playoff_game_final';
