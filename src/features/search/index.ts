export { TeamRow } from './components/team-row';
export { useTeamDirectory } from './hooks';
export { SearchScreen } from './screens/search-screen';
export { useMatchingTeams } from './use-name-search';
