export { LEAGUE_END_THRESHOLD, useLeagues, useLeagueSeasons } from './hooks';
export { LeaguesScreen } from './screens/leagues-screen';
export { SeasonScreen } from './screens/season-screen';
