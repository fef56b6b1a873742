import { isHandoverRequired, isRecentSignIn } from './deletion';

describe('isRecentSignIn', () => {
  it.each([
    [0, true],
    [300, true],
    [301, false],
  ])('%i seconds after sign-in is %s', (elapsedSec, expected) => {
    const authTimeSec = 1_800_000_000;

    expect(isRecentSignIn(authTimeSec, (authTimeSec + elapsedSec) * 1000)).toBe(expected);
  });
});

describe('isHandoverRequired', () => {
  it.each([
    [1, false],
    [2, true],
  ])('for a team of %i is %s', (memberCount, expected) => {
    expect(isHandoverRequired({ memberCount })).toBe(expected);
  });
});
