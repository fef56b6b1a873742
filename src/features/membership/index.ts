export {
  prefetchRoster,
  useIsStaffOfAny,
  useOwnMemberships,
  useOwnTeamIds,
  useRoster,
  useUserMemberships,
} from './hooks';
