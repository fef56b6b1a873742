import type { Game } from './types';
import { buildTeamSummary } from '../team/team-summary';

type Fixture = Pick<Game, 'id' | 'seasonId' | 'homeTeam' | 'awayTeam' | 'startsAt' | 'rink'>;

export function buildScheduledGame({ id, seasonId, homeTeam, awayTeam, startsAt, rink }: Fixture): Game {
  return {
    id,
    seasonId,
    homeTeamId: homeTeam.id,
    awayTeamId: awayTeam.id,
    teamIds: [homeTeam.id, awayTeam.id],
    homeTeam: buildTeamSummary(homeTeam),
    awayTeam: buildTeamSummary(awayTeam),
    startsAt,
    rink,
    status: 'scheduled',
    homeScore: null,
    awayScore: null,
    decidedIn: null,
    forfeitedTeamIds: [],
    forfeitReason: null,
    sheetId: null,
    submittedAt: null,
    reviewNote: null,
  };
}
