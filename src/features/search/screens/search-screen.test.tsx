import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import type { PlayerEntry } from '@domain/search/types';
import { buildProfile, buildTeam } from '@tests/support/builders';
import { buildLiveSource } from '@tests/support/live-sources';
import { renderScreen } from '@tests/support/render-screen';

import { SearchScreen } from './search-screen';
import { fetchPlayerDirectory, watchTeamDirectory } from '../api';

jest.mock('../api');

const TEAM = buildTeam({ name: '아이스 아울스', shortName: 'OWL', memberCount: 2 });
const PLAYERS: PlayerEntry[] = [
  { ...buildProfile({ displayName: '김민수' }), uniforms: [{ teamId: TEAM.id, jersey: 9 }] },
  { ...buildProfile({ displayName: '김민수', jersey: 31, position: 'G' }), uniforms: [] },
  { ...buildProfile({ displayName: '박성호' }), uniforms: [] },
];

async function renderSearch(searchText: string) {
  jest.mocked(watchTeamDirectory).mockReturnValue(buildLiveSource([TEAM]));
  jest.mocked(fetchPlayerDirectory).mockResolvedValue(PLAYERS);
  const rendered = await renderScreen(<SearchScreen />);
  await screen.findByText('Find a team or player');
  fireEvent.changeText(screen.getByRole('searchbox'), searchText);
  return rendered;
}

// The player directory's eviction timer would otherwise keep the test process alive.
beforeAll(() => jest.useFakeTimers());

it('distinguishes players who share a name by team and jersey', async () => {
  await renderSearch('ㄱㅁㅅ');

  expect(await screen.findByRole('button', { name: '김민수, 아이스 아울스 #9 · Forward' })).toBeVisible();
  expect(screen.getByRole('button', { name: '김민수, No team · #31 · Goalie' })).toBeVisible();
  expect(screen.queryByText('박성호')).toBeNull();
});

it('opens a team found by its short name', async () => {
  const { onNavigate } = await renderSearch('owl');

  await userEvent.press(await screen.findByRole('button', { name: '아이스 아울스, OWL · 2 members' }));

  expect(onNavigate).toHaveBeenCalledWith({ name: 'Team', params: { teamId: TEAM.id } });
});

it('says when nothing matches', async () => {
  await renderSearch('최');

  expect(await screen.findByText('No search results')).toBeVisible();
});
