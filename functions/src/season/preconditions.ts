import type { Season } from '@domain/season/types';

import { RequestError } from '../lib/request-error';

export function requireLeagueFormat(season: Season): void {
  if (season.format !== 'league') {
    throw new RequestError(
      'failed-precondition',
      `Season ${season.id} has format ${season.format}; expected league.`,
      { reason: 'league_season_required' },
    );
  }
}

export function requireSeasonTeam(season: Season, teamId: string): void {
  if (!season.teamIds.includes(teamId)) {
    throw new RequestError('failed-precondition', `Team ${teamId} is not in season ${season.id}.`, {
      reason: 'team_not_in_season',
    });
  }
}
