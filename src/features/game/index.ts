export type { GameFilter } from './api';
export { GameRow, type GameRowData } from './components/game-row';
export { GameStatusBadge } from './components/game-status-badge';
export { OutcomeBadge, RecentForm } from './components/outcome-badge';
export { PeriodScores } from './components/period-scores';
export { Timeline } from './components/timeline';
export { formatInfraction } from './format-infraction';
export { formatPeriod } from './format-period';
export { getResultLabel } from './get-result-label';
export { useGame, useGames } from './hooks';
export type { SheetRevision } from './sheet-api';
export {
  prefetchGameSheet,
  useDisplayNames,
  useGameSheet,
  useLineupPlayers,
  useSheetEvents,
} from './sheet-hooks';
export { MatchupTeam } from './components/matchup-team';
export { formatGamePlayer, type GamePlayers } from './game-players';
