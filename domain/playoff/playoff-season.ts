import type { Bracket } from './types';
import type { EpochMs } from '../document';
import type { Season } from '../season/types';
import { getSeoulDate } from '../time/seoul-time';

/** A knockout season with the league, name, division and game rules of `parentSeason`. */
export function buildPlayoffSeason(parentSeason: Season, id: string, bracket: Bracket, now: EpochMs): Season {
  const startTimes = bracket.slots.map((slot) => slot.startsAtMs);
  return {
    ...parentSeason,
    id,
    startsOn: getSeoulDate(Math.min(...startTimes)),
    endsOn: getSeoulDate(Math.max(...startTimes)),
    format: 'knockout',
    teamIds: bracket.seededTeamIds,
    rules: { ...parentSeason.rules, playoffTeamCount: 0 },
    pointAdjustments: [],
    playoffSeasonId: null,
    parentSeasonId: parentSeason.id,
    bracket,
    championTeamId: null,
    createdAt: now,
  };
}
