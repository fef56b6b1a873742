export { TeamsScreen } from './screens/teams-screen';
