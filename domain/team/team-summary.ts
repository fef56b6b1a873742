import type { TeamSummary } from './types';

export function buildTeamSummary({ id, name, shortName, logoKey }: TeamSummary): TeamSummary {
  return { id, name, shortName, logoKey };
}
