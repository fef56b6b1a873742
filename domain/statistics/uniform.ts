import type { LeaderboardEntry } from './types';

type Uniform = { teamId: string; jersey: number | null };

export function buildUniformKey({ teamId, jersey }: Uniform): string {
  return `${teamId}_${jersey ?? ''}`;
}

/** The team and jersey in which the player dressed most often, or null when no game remains. */
export function getMostFrequentUniform({
  gameCountByUniform = {},
}: Pick<LeaderboardEntry, 'gameCountByUniform'>): Uniform | null {
  const [uniformKey] = Object.entries(gameCountByUniform)
    .filter(([, gameCount]) => gameCount > 0)
    .sort(([firstKey, firstCount], [secondKey, secondCount]) => {
      return secondCount - firstCount || (firstKey < secondKey ? -1 : 1);
    })
    .map(([key]) => key);
  if (!uniformKey) return null;

  const [teamId = '', jersey] = uniformKey.split('_');
  return { teamId, jersey: jersey ? Number(jersey) : null };
}
