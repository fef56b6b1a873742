export { fetchSeason } from './api';
export { SeasonStatusBadge } from './components/season-status-badge';
export { formatPointAdjustment } from './format-point-adjustment';
export { formatSeasonDates } from './format-season-dates';
export { formatSeasonName } from './format-season-name';
export { prefetchSeason, useLeaderboard, useSeason, useStandings } from './hooks';
