export { prefetchRoster, useOwnMemberships, useOwnTeamIds, useRoster, useUserMemberships } from './hooks';
