import type { SeasonErrorReason } from '@domain/season/error-reasons';

export const seasonErrors: Record<SeasonErrorReason, string> = {
  team_not_in_season: 'That team is not in this season.',
};
