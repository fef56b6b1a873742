export { cancelGame } from './cancel-game';
export { createGames } from './create-games';
export { moveGame } from './move-game';
