import { parseDateCell } from './parse-date';

const SEASON = { startsOn: '2026-11-01', endsOn: '2027-03-31' };

it.each([
  '2027-03-06',
  '2027. 3. 6.',
  '2027/3/6',
  '2027.03.06(토)',
  '2027년 3월 6일 토요일',
  '3월 6일 (토)',
  '3월 6일 토',
  '03월 06일',
  '3/6',
  '3/6(토)',
  '27.3.6',
  '20270306',
  '２０２７－０３－０６',
  'Mar 6, 2027',
  'Saturday, March 6th, 2027',
  '6-Mar-27',
  '6-Mar',
  '03/06/2027 (Sat)',
])('reads %s as 6 March 2027', (text) => {
  expect(parseDateCell(text, SEASON)).toEqual({ value: '2027-03-06' });
});

it.each([
  ['12월 6일 (일)', '2026-12-06'],
  ['1월 4일 월요일', '2027-01-04'],
  ['4월 3일', '2027-04-03'],
  ['10월 31일', '2026-10-31'],
])('takes the year of %s from a season that spans two years', (text, expectedDate) => {
  expect(parseDateCell(text, SEASON)).toEqual({ value: expectedDate });
});

it.each([
  ['13/03/2027', '2027-03-13'],
  ['03/13/2027', '2027-03-13'],
  ['03/03/2027', '2027-03-03'],
])('reads %s, which has one possible meaning', (text, expectedDate) => {
  expect(parseDateCell(text, SEASON)).toEqual({ value: expectedDate });
});

it.each(['03/04/2027', '3.4.2027', '03/04/27'])('refuses %s as ambiguous', (text) => {
  expect(parseDateCell(text, SEASON).errorKind).toBe('date_ambiguous');
});

it('refuses a date without a year that occurs twice in the season', () => {
  expect(parseDateCell('3월 6일', { startsOn: '2026-03-01', endsOn: '2027-03-31' }).errorKind).toBe(
    'date_ambiguous',
  );
});

it('refuses a weekday that the date does not fall on', () => {
  expect(parseDateCell('3월 6일 (일)', SEASON).errorKind).toBe('weekday_mismatch');
});

it.each([
  '2027-02-29',
  '2027-13-01',
  '2월 30일',
  '46452',
  '미정',
  '9999-01-01',
  '2027-03',
  '2027-03-06-07',
  '3월',
])('refuses %s as invalid', (text) => {
  expect(parseDateCell(text, SEASON).errorKind).toBe('date_invalid');
});
