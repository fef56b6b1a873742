import type { Season } from '@domain/season/types';

/** The divisions that share one season name. */
export type SeasonGroup = { name: string; isActive: boolean; seasons: Season[] };

function compareDivisions(first: Season, second: Season): number {
  return (first.divisionName ?? '').localeCompare(second.divisionName ?? '', undefined, { numeric: true });
}

/** The groups keep the order of `seasons`. */
export function groupSeasonsByName(seasons: Season[]): SeasonGroup[] {
  return [...new Set(seasons.map((season) => season.name))].map((name) => {
    const divisions = seasons.filter((season) => season.name === name).sort(compareDivisions);
    return { name, isActive: divisions.some((season) => season.active), seasons: divisions };
  });
}
