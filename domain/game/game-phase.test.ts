import { getGamePhase, isAcceptingSheets } from './game-phase';

it('treats a scheduled game as upcoming before its start', () => {
  expect(getGamePhase({ status: 'scheduled', startsAt: 1000 }, 999)).toBe('upcoming');
});

it('treats a scheduled game as awaiting its sheet from its start', () => {
  expect(getGamePhase({ status: 'scheduled', startsAt: 1000 }, 1000)).toBe('awaiting_sheet');
});

it('keeps a cancelled game cancelled after its start', () => {
  expect(getGamePhase({ status: 'cancelled', startsAt: 1000 }, 2000)).toBe('cancelled');
});

it.each([
  ['scheduled', true],
  ['returned', true],
  ['awaiting_review', false],
  ['final', false],
  ['cancelled', false],
] as const)('reports whether status %s accepts a sheet: %s', (status, expected) => {
  expect(isAcceptingSheets({ status })).toBe(expected);
});
