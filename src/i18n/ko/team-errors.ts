import type { TeamErrorReason } from '@domain/team/error-reasons';

export const teamErrors: Record<TeamErrorReason, string> = {
  jersey_taken: '{{jersey}}번은 이 팀에서 이미 쓰고 있어요.',
};
