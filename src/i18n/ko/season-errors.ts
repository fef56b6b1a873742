import type { SeasonErrorReason } from '@domain/season/error-reasons';

export const seasonErrors: Record<SeasonErrorReason, string> = {
  team_not_in_season: '이 시즌에 참가하지 않는 팀이에요.',
};
