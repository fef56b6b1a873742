import { addDays, DAYS_PER_WEEK, getWeekday } from './calendar';
import type { ScheduleSettings } from './form-schemas';
import { buildRoundRobin } from './round-robin';
import type { ScheduleRow } from './types';
import type { EpochMs } from '../document';
import type { TeamSummary } from '../team/types';
import { HOUR_MS, parseSeoulTime } from '../time/seoul-time';

/** Keeps a team from playing twice in one night, also across midnight. */
const MIN_REST_MS = 12 * HOUR_MS;

type Slot = { date: string; time: string; rink: string; startsAt: EpochMs };

function listWeekSlots({ firstDate, iceTimes }: ScheduleSettings, weekIndex: number): Slot[] {
  return iceTimes
    .map(({ weekday, time, rink }) => {
      const dayOffset = (weekday - getWeekday(firstDate) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
      const date = addDays(firstDate, weekIndex * DAYS_PER_WEEK + dayOffset);
      return { date, time, rink, startsAt: parseSeoulTime(date, time) };
    })
    .sort((first, second) => first.startsAt - second.startsAt);
}

function* iterateSlots(settings: ScheduleSettings): Generator<Slot, never> {
  if (settings.iceTimes.length === 0) throw new RangeError('iceTimes is empty; expected at least 1 entry.');
  for (let weekIndex = 0; ; weekIndex += 1) yield* listWeekSlots(settings, weekIndex);
}

/** Fills the weekly ice times round by round. A slot stays unused when no game of the round has two rested teams. */
export function generateSchedule(teams: TeamSummary[], settings: ScheduleSettings): ScheduleRow[] {
  const slots = iterateSlots(settings);
  const lastStartByTeamId = new Map<string, EpochMs>();
  const rows: ScheduleRow[] = [];

  function isRested(team: TeamSummary, startsAt: EpochMs): boolean {
    return startsAt - (lastStartByTeamId.get(team.id) ?? -Infinity) >= MIN_REST_MS;
  }

  for (const round of buildRoundRobin(teams, settings.meetingCount)) {
    const pendingPairings = new Set(round);
    while (pendingPairings.size > 0) {
      const { startsAt, ...slot } = slots.next().value;
      const pairing = [...pendingPairings].find(
        ({ homeTeam, awayTeam }) => isRested(homeTeam, startsAt) && isRested(awayTeam, startsAt),
      );
      if (!pairing) continue;
      pendingPairings.delete(pairing);
      lastStartByTeamId.set(pairing.homeTeam.id, startsAt).set(pairing.awayTeam.id, startsAt);
      rows.push({ rowNumber: rows.length + 1, ...slot, ...pairing, cellErrors: [] });
    }
  }
  return rows;
}
