import { formatClockTime } from './clock-time';

it('formats seconds as mm:ss', () => {
  expect(formatClockTime(251)).toBe('04:11');
});
