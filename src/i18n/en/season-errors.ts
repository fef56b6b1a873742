import type { SeasonErrorReason } from '@domain/season/error-reasons';

export const seasonErrors: Record<SeasonErrorReason, string> = {
  team_not_in_season: 'That team is not in this season.',
  season_dates_reversed: 'The last day cannot be before the first day.',
  season_team_archived: '{{name}} has disbanded and cannot join a season.',
  season_team_has_games: '{{name}} has games in this season and cannot be removed.',
  season_teams_locked: 'Teams cannot change once the playoffs have started.',
  season_game_limit_exceeded:
    'A season holds up to {{limit, number}} games. There is room for {{remainingCount, number}} more.',
  league_season_required: 'This is only possible in a regular season, not in playoffs.',
  adjustment_limit_exceeded: 'A season holds up to {{limit, number}} point adjustments.',
  game_teams_identical: 'Home and away must be different teams.',
  game_already_saved: 'This game is already saved with other details. Edit it from the season’s games.',
  game_not_movable: 'A cancelled game cannot be moved. Add a new game instead.',
  game_not_cancellable: 'A game that has a sheet or a result cannot be cancelled.',
  playoff_game_not_cancellable: 'A playoff game cannot be cancelled. Move it instead.',
  ice_time_required: 'Add at least one ice time.',
  clipboard_empty: 'The clipboard has no text. Copy the rows in your spreadsheet first.',
  paste_without_games:
    'No games found. Each row needs a date, time, home, away and rink, separated by tabs, commas or semicolons.',
  paste_limit_exceeded: 'That is too much at once. Paste up to {{limit, number}} rows.',
  paste_column_missing: 'The header in row {{rowNumber}} has no “$t(schedule.columns.{{column}})” column.',
  paste_quote_unclosed: 'Row {{rowNumber}} has a quotation mark (") out of place.',
};
