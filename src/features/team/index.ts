export { CreateTeamScreen } from './screens/create-team-screen';
export { EditTeamScreen } from './screens/edit-team-screen';
export { TeamAdminScreen } from './screens/team-admin-screen';
export { TeamScreen } from './screens/team-screen';
export { TeamsScreen } from './screens/teams-screen';
