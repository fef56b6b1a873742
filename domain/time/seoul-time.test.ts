import { countSeoulDays, formatSeoulTime, getSeoulDate, parseSeoulTime } from './seoul-time';

const SUNDAY_MORNING_IN_SEOUL = Date.parse('2027-03-06T21:00Z');

it.each([
  ['ko', '3월 7일 (일) 06:00'],
  ['en', 'Sun, Mar 7, 06:00'],
] as const)('formats an instant as Seoul time in language %s', (language, expected) => {
  expect(formatSeoulTime(SUNDAY_MORNING_IN_SEOUL, 'dayAndTime', language)).toBe(expected);
});

it('returns the Seoul date of an instant', () => {
  expect(getSeoulDate(SUNDAY_MORNING_IN_SEOUL)).toBe('2027-03-07');
});

it('parses a Seoul date and clock time', () => {
  expect(parseSeoulTime('2027-03-07', '06:00')).toBe(SUNDAY_MORNING_IN_SEOUL);
});

it('counts one day across midnight in Seoul', () => {
  expect(countSeoulDays(parseSeoulTime('2027-03-06', '23:50'), parseSeoulTime('2027-03-07', '00:10'))).toBe(
    1,
  );
});
