export type TeamErrorReason =
  | 'already_member'
  | 'handover_required'
  | 'head_coach_required'
  | 'jersey_taken'
  | 'join_request_closed'
  | 'join_request_pending'
  | 'logo_unavailable'
  | 'member_limit_exceeded'
  | 'member_not_found'
  | 'membership_limit_exceeded'
  | 'team_archived';
