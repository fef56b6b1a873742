export type SeasonErrorReason = 'team_not_in_season';
