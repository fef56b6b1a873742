import { assert, constantFrom, integer, property, record, uniqueArray } from 'fast-check';

import { buildTeam } from '@tests/support/builders';

import { checkSchedule } from './check-schedule';
import type { IceTime } from './form-schemas';
import { generateSchedule } from './generate-schedule';
import { countRoundRobinGames, MEETING_COUNTS } from './round-robin';
import { LIMITS } from '../limits';

const WEDNESDAY = '2027-03-03';
const SATURDAY_NIGHT: IceTime = { weekday: 6, time: '22:30', rink: 'Mokdong' };

function buildTeams(teamCount: number) {
  return Array.from({ length: teamCount }, (_, index) => buildTeam({ name: `Team ${index}` }));
}

function generateSlots(teamCount: number, iceTimes: IceTime[], firstDate = WEDNESDAY): string[] {
  const rows = generateSchedule(buildTeams(teamCount), { meetingCount: 1, firstDate, iceTimes });
  return rows.map(({ date, time, rink }) => `${date} ${time} ${rink}`);
}

it('fills the ice times in time order, whatever order they are given in', () => {
  const slots = generateSlots(3, [{ weekday: 1, time: '21:00', rink: 'Anyang' }, SATURDAY_NIGHT]);

  expect(slots).toEqual(['2027-03-06 22:30 Mokdong', '2027-03-08 21:00 Anyang', '2027-03-13 22:30 Mokdong']);
});

it('uses an ice time on the first date itself', () => {
  expect(generateSlots(2, [SATURDAY_NIGHT], '2027-03-06')).toEqual(['2027-03-06 22:30 Mokdong']);
});

it('leaves a slot unused when a team would play twice in one night', () => {
  const slots = generateSlots(3, [SATURDAY_NIGHT, { weekday: 0, time: '00:00', rink: 'Mokdong' }]);

  expect(slots).toEqual(['2027-03-06 22:30 Mokdong', '2027-03-13 22:30 Mokdong', '2027-03-20 22:30 Mokdong']);
});

it('refuses an empty list of ice times', () => {
  expect(() => generateSlots(2, [])).toThrow('iceTimes is empty');
});

it('schedules every game without booking a team or rink twice', () => {
  const iceTime = record({
    weekday: integer({ min: 0, max: 6 }),
    time: constantFrom('00:00', '06:00', '21:00', '22:30'),
    rink: constantFrom('Mokdong', 'Anyang'),
  });
  const iceTimes = uniqueArray(iceTime, { minLength: 1, selector: (value) => JSON.stringify(value) });
  const settings = record({
    meetingCount: constantFrom(...MEETING_COUNTS),
    firstDate: constantFrom(WEDNESDAY),
    iceTimes,
  });

  assert(
    property(integer({ min: 2, max: LIMITS.season.teamCount }), settings, (teamCount, scheduleSettings) => {
      const rows = generateSchedule(buildTeams(teamCount), scheduleSettings);

      const checkedRows = checkSchedule(rows, { startsOn: WEDNESDAY, endsOn: '2099-12-31' }, []);
      expect(rows).toHaveLength(countRoundRobinGames(teamCount, scheduleSettings.meetingCount));
      expect(checkedRows.flatMap((row) => row.issues)).toEqual([]);
    }),
    { seed: 2027, numRuns: 50 },
  );
});
