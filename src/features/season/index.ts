export { fetchSeason } from './api';
export { formatSeasonName } from './format-season-name';
export { prefetchSeason, useLeaderboard, useSeason, useStandings } from './hooks';
