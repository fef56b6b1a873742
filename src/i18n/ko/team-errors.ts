import type { TeamErrorReason } from '@domain/team/error-reasons';

export const teamErrors: Record<TeamErrorReason, string> = {
  already_member: '이미 이 팀의 팀원이에요.',
  handover_required: '팀에는 감독이 꼭 있어야 해요. 먼저 다른 팀원에게 감독을 넘겨 주세요.',
  head_coach_required: '감독만 할 수 있어요. (403)',
  jersey_taken: '{{jersey}}번은 이 팀에서 이미 쓰고 있어요.',
  join_request_closed: '이미 처리됐거나 취소된 신청이에요.',
  join_request_pending: '이 팀에 보낸 신청이 승인을 기다리고 있어요.',
  logo_unavailable: '로고를 저장하지 못했어요. 사진을 다시 골라 주세요.',
  member_limit_exceeded: '팀원은 {{limit}}명까지 받을 수 있어요.',
  member_not_found: '지금은 이 팀의 팀원이 아니에요.',
  membership_limit_exceeded: '대기 중인 신청을 포함해 {{limit}}개 팀까지 가입할 수 있어요.',
  team_archived: '활동을 마친 팀이에요.',
};
