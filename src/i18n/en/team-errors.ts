import type { TeamErrorReason } from '@domain/team/error-reasons';

export const teamErrors: Record<TeamErrorReason, string> = {
  already_member: 'You are already on this team.',
  handover_required: 'A team needs a head coach. Hand the role to another member first.',
  head_coach_required: 'Only the head coach can do this. (403)',
  jersey_taken: 'Number {{jersey}} is already taken on this team.',
  join_request_closed: 'This request was already decided or withdrawn.',
  join_request_pending: 'You already have a request waiting for this team.',
  logo_unavailable: 'The logo could not be saved. Choose the photo again.',
  member_limit_exceeded: 'A team can have up to {{limit}} members.',
  member_not_found: 'This person is no longer on the team.',
  membership_limit_exceeded: 'You can be on up to {{limit}} teams, pending requests included.',
  team_archived: 'This team is no longer active.',
};
