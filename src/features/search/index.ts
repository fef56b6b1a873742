export { useTeamDirectory } from './hooks';
