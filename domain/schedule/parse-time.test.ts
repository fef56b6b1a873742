import { parseTimeCell } from './parse-time';

it.each([
  '22:30',
  '22:30:00',
  '오후 10:30',
  '오후 10:30:00',
  '10:30 PM',
  '10:30p.m.',
  '22시 30분',
  '오후 10시 반',
  '22.30',
  '2230',
  '22:30~24:00',
  '22:30 - 24:00',
  '２２：３０',
])('reads %s as 22:30', (text) => {
  expect(parseTimeCell(text).value).toEqual({ time: '22:30', dayOffset: 0 });
});

it.each([
  ['오전 12:10', '00:10'],
  ['오후 12:10', '12:10'],
  ['6:00', '06:00'],
  ['9 PM', '21:00'],
  ['21시', '21:00'],
])('reads %s as %s', (text, expectedTime) => {
  expect(parseTimeCell(text).value).toEqual({ time: expectedTime, dayOffset: 0 });
});

it.each([
  ['24:00', '00:00'],
  ['25:30', '01:30'],
])('reads %s as %s on the following day', (text, expectedTime) => {
  expect(parseTimeCell(text).value).toEqual({ time: expectedTime, dayOffset: 1 });
});

it.each(['30:00', '22:60', '오전 13:00', '10', '0.25', '0.9375', '9:00-10:30 PM', '22:30Z', 'TBD'])(
  'refuses %s',
  (text) => {
    expect(parseTimeCell(text).errorKind).toBe('time_invalid');
  },
);
