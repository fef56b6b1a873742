export { createTeam } from './create-team';
export { decideJoinRequest } from './decide-join-request';
export { endMembership } from './end-membership';
export { propagateTeamSummary } from './propagate-team-summary';
export { requestToJoinTeam } from './request-to-join-team';
export { setMemberRole } from './set-member-role';
export { updateMember } from './update-member';
export { updateTeam } from './update-team';
