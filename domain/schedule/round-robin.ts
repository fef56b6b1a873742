export type Pairing<Team> = { homeTeam: Team; awayTeam: Team };

/** How often each pair of teams meets: a single or a double round robin. */
export const MEETING_COUNTS = [1, 2] as const;
export type MeetingCount = (typeof MEETING_COUNTS)[number];

export function countRoundRobinGames(teamCount: number, meetingCount: MeetingCount): number {
  return (teamCount * (teamCount - 1) * meetingCount) / 2;
}

/**
 * The circle method: the first `circleSize` teams rotate, and the one at `roundIndex` meets the last team. With an
 * odd team count there is no last team, so it has a bye. Alternating sides balances home games.
 */
function buildRound<Team>(teams: Team[], circleSize: number, roundIndex: number): Pairing<Team>[] {
  const pairings: Pairing<Team>[] = [];
  for (let offset = 0; offset <= circleSize / 2; offset += 1) {
    const homeTeam = teams[(roundIndex + offset) % circleSize];
    const awayTeam = teams[offset === 0 ? circleSize : (roundIndex - offset + circleSize) % circleSize];
    if (homeTeam === undefined || awayTeam === undefined) continue;
    const isSwapped = (offset === 0 ? roundIndex : offset) % 2 === 1;
    pairings.push(isSwapped ? swapSides({ homeTeam, awayTeam }) : { homeTeam, awayTeam });
  }
  return pairings;
}

function swapSides<Team>({ homeTeam, awayTeam }: Pairing<Team>): Pairing<Team> {
  return { homeTeam: awayTeam, awayTeam: homeTeam };
}

/** Returns the rounds in playing order. */
export function buildRoundRobin<Team>(teams: Team[], meetingCount: MeetingCount): Pairing<Team>[][] {
  const circleSize = teams.length % 2 === 0 ? teams.length - 1 : teams.length;
  const rounds = Array.from({ length: circleSize }, (_, roundIndex) =>
    buildRound(teams, circleSize, roundIndex),
  );
  return meetingCount === 1 ? rounds : [...rounds, ...rounds.map((round) => round.map(swapSides))];
}
