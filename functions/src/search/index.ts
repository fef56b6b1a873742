export { indexMembership, indexProfile, indexTeam } from './triggers';
