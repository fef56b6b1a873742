export { LeaguesScreen } from './screens/leagues-screen';
