export { publishGame } from './publish-game';
export { publishOperatorSheet } from './publish-operator-sheet';
export { rebuildSeasonStats } from './rebuild-season-stats';
export { recordForfeit } from './record-forfeit';
export { returnGameSheet } from './return-game-sheet';
export { submitGameSheet } from './submit-game-sheet';
