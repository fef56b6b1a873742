export type { GameFilter } from './api';
export { GameRow } from './components/game-row';
export { GameStatusBadge } from './components/game-status-badge';
export { MatchupTeam } from './components/matchup-team';
export { OutcomeBadge, RecentForm } from './components/outcome-badge';
export { PeriodScores } from './components/period-scores';
export { SkeletonGameRows } from './components/skeleton-game-rows';
export { TeamSwitch } from './components/team-switch';
export { Timeline } from './components/timeline';
export { concatGames } from './concat-games';
export { formatGameResult, formatGameScore, formatGameStatus, formatGameTitle } from './format-game';
export { formatInfraction } from './format-infraction';
export { formatPeriod } from './format-period';
export { formatAssists, formatPlayerLabel, formatPlayerName, type GamePlayers } from './game-players';
export { getGameTeam } from './get-game-team';
export { useGame, useGames, useUpcomingGames } from './hooks';
export type { SheetRevision } from './sheet-api';
export {
  prefetchGameSheet,
  useDisplayNames,
  useGameSheet,
  useLineupPlayers,
  useSheetEvents,
} from './sheet-hooks';
