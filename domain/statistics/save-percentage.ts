import type { PlayerCounters } from './types';

/** A ratio from 0 to 1, or null without counted shots. */
export function calculateSavePercentage({
  shotsAgainst,
  saves,
}: Pick<PlayerCounters, 'shotsAgainst' | 'saves'>): number | null {
  return shotsAgainst === 0 ? null : saves / shotsAgainst;
}

/** Three digits, rounded half up: ".913", "1.000", or "—" for null. */
export function formatSavePercentage(savePercentage: number | null): string {
  if (savePercentage === null) return '—';
  // toFixed removes the binary error that would put an exact half just below the rounding boundary.
  const thousandths = Math.round(Number((savePercentage * 1000).toFixed(6)));
  return (thousandths / 1000).toFixed(3).replace(/^0/, '');
}
