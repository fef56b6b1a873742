import type { Season } from '../season/types';
import type { Standings } from '../standings/types';
import type { TeamSummary } from '../team/types';

export function findChampion({ championTeamId }: Season, { teams }: Standings): TeamSummary | undefined {
  return championTeamId === null ? undefined : teams[championTeamId];
}
