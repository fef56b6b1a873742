import { buildGame } from '@tests/support/builders';

import { buildTeamCalendar } from './team-calendar';
import type { Game } from '../game/types';

function buildCalendarLines(overrides: Partial<Game>): string[] {
  return buildTeamCalendar('아이스 아울스', [buildGame(overrides)]).split('\r\n');
}

it('writes a game as an event in UTC with a stable uid', () => {
  const lines = buildCalendarLines({ id: 'game-1', startsAt: Date.parse('2027-03-07T06:00+09:00') });

  expect(lines).toEqual(
    expect.arrayContaining([
      'X-WR-CALNAME:아이스 아울스',
      'UID:game-1@bingpan',
      'SUMMARY:Ice Owls vs Blizzard',
      'DTSTART:20270306T210000Z',
      'DURATION:PT1H30M',
    ]),
  );
});

it('escapes separators in the rink name', () => {
  expect(buildCalendarLines({ rink: '목동, 지하; B1' })).toContain('LOCATION:목동\\, 지하\\; B1');
});

it('marks a cancelled game', () => {
  expect(buildCalendarLines({ status: 'cancelled' })).toContain('STATUS:CANCELLED');
});
