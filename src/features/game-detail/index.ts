export { GameScreen } from './screens/game-screen';
