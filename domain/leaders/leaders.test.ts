import { buildTeam } from '@tests/support/builders';

import { listPlayerRows, type PlayerRow } from './player-rows';
import { type Ranking, rankPlayers } from './rank-players';
import type { LeaderboardEntry } from '../statistics/types';

type Entries = Record<string, Partial<LeaderboardEntry>>;

function buildRows(entries: Entries): PlayerRow[] {
  const players = Object.entries(entries).map(([playerId, entry]) => [
    playerId,
    { displayName: '김민수', photoKey: null, gamesPlayed: 1, ...entry },
  ]);
  return listPlayerRows({
    id: 'season',
    teams: { owls: buildTeam({ id: 'owls' }), bears: buildTeam({ id: 'bears' }) },
    players: Object.fromEntries(players),
  });
}

function formatRanks(entries: Entries, ranking: Ranking): string {
  return rankPlayers(buildRows(entries), ranking)
    .map((player) => `${player.rank}${player.playerId}`)
    .join(' ');
}

describe('listPlayerRows', () => {
  it('fills absent counters and derives points', () => {
    const [row] = buildRows({ A: { goals: 2, assists: 3 } });

    expect(row).toMatchObject({ points: 5, penaltyMinutes: 0, savePercentage: null });
  });

  it('omits an entry that a correction reduced to zero', () => {
    expect(buildRows({ A: { gamesPlayed: 0, goals: 0 } })).toEqual([]);
  });

  it('distinguishes two players of one name by team and jersey', () => {
    const rows = buildRows({
      A: { gameCountByUniform: { owls_17: 1 } },
      B: { gameCountByUniform: { bears_0: 1 } },
    });

    expect(rows).toMatchObject([
      { displayName: '김민수', team: { id: 'owls' }, jersey: 17 },
      { displayName: '김민수', team: { id: 'bears' }, jersey: 0 },
    ]);
  });

  it('keeps one row for a player who changed teams', () => {
    const rows = buildRows({ A: { goals: 3, gameCountByUniform: { owls_17: 2, bears_9: 1 } } });

    expect(rows).toMatchObject([{ goals: 3, team: { id: 'owls' } }]);
  });
});

describe('rankPlayers', () => {
  it.each(['goals', 'assists', 'penaltyMinutes'] as const)('shares a rank between equal %s', (ranking) => {
    const entries = { D: {}, C: { [ranking]: 2 }, B: { [ranking]: 2 }, A: { [ranking]: 4 } };

    expect(formatRanks(entries, ranking)).toBe('1A 2B 2C 4D');
  });

  it('lists players with equal points by goals', () => {
    expect(formatRanks({ A: { goals: 1, assists: 2 }, B: { goals: 3 } }, 'points')).toBe('1B 1A');
  });

  it.each(['saves', 'savePercentage'] as const)('requires 3 games in goal for %s', (ranking) => {
    const entries = {
      A: { gamesPlayed: 9, gamesInGoal: 2, shotsAgainst: 90, saves: 90 },
      B: { gamesPlayed: 3, gamesInGoal: 3, shotsAgainst: 10, saves: 5 },
    };

    expect(formatRanks(entries, ranking)).toBe('1B');
  });

  it('shares a rank between equal save percentages', () => {
    const entries = {
      A: { gamesInGoal: 3, shotsAgainst: 30, saves: 27 },
      B: { gamesInGoal: 3, shotsAgainst: 70, saves: 63 },
    };

    expect(formatRanks(entries, 'savePercentage')).toBe('1A 1B');
  });

  it('ranks a goalie without counted shots last in save percentage', () => {
    const entries = { A: { gamesInGoal: 3 }, B: { gamesInGoal: 3, shotsAgainst: 2, saves: 0 } };

    expect(formatRanks(entries, 'savePercentage')).toBe('1B 2A');
  });
});
