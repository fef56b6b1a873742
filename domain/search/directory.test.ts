import { buildProfile, buildTeam } from '@tests/support/builders';

import { listPlayerEntries, listTeamEntries } from './directory';
import type { SearchShard } from './types';

function buildPlayerShard(displayName: string): SearchShard {
  const profile = buildProfile({ displayName });
  return { id: 'players-0', players: { [profile.id]: { ...profile, uniforms: [] } } };
}

it('sorts teams by name without regard to case', () => {
  const teams = ['안양 타이거스', 'Zenith', '고양 울브스', 'ice Owls'].map((name) => buildTeam({ name }));
  const shard = { id: 'teams', teams: Object.fromEntries(teams.map((team) => [team.id, team])) };

  const names = listTeamEntries(shard).map((team) => team.name);

  expect(names).toEqual(['ice Owls', 'Zenith', '고양 울브스', '안양 타이거스']);
});

it('lists no teams before the shard exists', () => {
  expect(listTeamEntries(null)).toEqual([]);
});

it('merges the existing player shards in name order', () => {
  const players = listPlayerEntries([buildPlayerShard('박성호'), null, buildPlayerShard('김민수')]);

  expect(players.map((player) => player.displayName)).toEqual(['김민수', '박성호']);
});
