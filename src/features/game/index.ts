export type { GameFilter } from './api';
export { GameRow, type GameRowData } from './components/game-row';
export { GameStatusBadge } from './components/game-status-badge';
export { OutcomeBadge, RecentForm } from './components/outcome-badge';
export { getResultLabel } from './get-result-label';
export { useGame, useGames } from './hooks';
