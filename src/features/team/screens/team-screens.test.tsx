import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { watchGames } from '@/features/game/api';
import { watchRoster, watchUserMemberships } from '@/features/membership/api';
import { membershipKeys } from '@/features/membership/query-keys';
import { watchTeamDirectory } from '@/features/search/api';
import { callFunction } from '@/lib/call-function';
import { AppError } from '@/lib/errors';
import {
  createTeamCallable,
  decideJoinRequestCallable,
  requestToJoinTeamCallable,
} from '@domain/team/callables';
import type { Membership } from '@domain/team/types';
import { buildGame, buildMembership, buildSeason, buildTeam } from '@tests/support/builders';
import { buildLiveSource } from '@tests/support/live-sources';
import { pressButton } from '@tests/support/press-button';
import { renderScreen, SESSION_USER_ID } from '@tests/support/render-screen';

import { CreateTeamScreen, EditTeamScreen, TeamAdminScreen, TeamScreen, TeamsScreen } from '..';
import { watchActiveSeasons, watchChampionships, watchJoinRequests, watchTeam } from '../api';

jest.mock('../api');
jest.mock('@/features/game/api');
jest.mock('@/features/membership/api');
jest.mock('@/features/search/api');
jest.mock('expo-linking', () => ({ createURL: (path: string) => `bingpan://${path}` }));

const team = buildTeam({ memberCount: 2 });
const teamId = team.id;
const route = { params: { teamId } };
const captain = buildMembership({ team, role: 'captain', jersey: 9, position: 'D' });
const request = buildMembership({
  team,
  status: 'pending',
  jersey: 9,
  user: { displayName: 'Mina', photoKey: null },
});
const wonGame = buildGame({ homeTeam: team, status: 'final', homeScore: 3, awayScore: 2, decidedIn: 'reg' });

function mockOwnMembership(overrides: Partial<Membership> | null): void {
  const memberships = overrides ? [buildMembership({ team, userId: SESSION_USER_ID, ...overrides })] : [];
  const filterByStatus = (status: string) => memberships.filter((membership) => membership.status === status);
  jest
    .mocked(watchUserMemberships)
    .mockImplementation((_userId, status) => buildLiveSource(filterByStatus(status)));
  jest.mocked(watchRoster).mockReturnValue(buildLiveSource([captain, ...filterByStatus('approved')]));
}

beforeEach(() => {
  jest.mocked(watchTeam).mockReturnValue(buildLiveSource(team));
  jest.mocked(watchJoinRequests).mockReturnValue(buildLiveSource([request]));
  jest.mocked(watchChampionships).mockReturnValue(buildLiveSource([buildSeason({ name: '2026 Summer' })]));
  jest.mocked(watchActiveSeasons).mockReturnValue(buildLiveSource([buildSeason()]));
  jest.mocked(watchGames).mockReturnValue(buildLiveSource([wonGame]));
  jest.mocked(callFunction).mockResolvedValue(null);
  mockOwnMembership(null);
});

describe('team list', () => {
  beforeEach(() => {
    mockOwnMembership({ status: 'pending' });
    jest
      .mocked(watchTeamDirectory)
      .mockReturnValue(buildLiveSource([team, buildTeam({ name: '고양 울브스' })]));
  });

  it('shows the user’s pending request', async () => {
    await renderScreen(<TeamsScreen />);

    expect(await screen.findByRole('button', { name: 'Ice Owls, Request pending' })).toBeVisible();
  });

  it('filters teams by initial consonants', async () => {
    await renderScreen(<TeamsScreen />);
    await screen.findByText('All teams');

    fireEvent.changeText(screen.getByRole('searchbox'), 'ㅇㅂㅅ');

    expect(await screen.findByText('고양 울브스')).toBeVisible();
    expect(screen.queryByText('Ice Owls')).toBeNull();
  });
});

describe('team form', () => {
  it('keeps a short name that passes the length limit during Hangul composition', async () => {
    await renderScreen(<CreateTeamScreen />);
    const shortNameField = screen.getByLabelText('Short name');

    fireEvent.changeText(screen.getByLabelText('Team name'), '블랙 이글즈');
    for (const composedText of ['블랙이글ㅈ', '블랙이글ㅈㅡ', '블랙이글즈']) {
      fireEvent.changeText(shortNameField, composedText);
      expect(shortNameField).toHaveDisplayValue(composedText);
    }
    await pressButton('Create team');

    expect(shortNameField).not.toHaveProp('maxLength');
    expect(callFunction).toHaveBeenCalledWith(
      createTeamCallable,
      expect.objectContaining({ shortName: '블랙이글즈' }),
    );
  });

  it('shows a failed save and keeps the typed name', async () => {
    jest.mocked(callFunction).mockRejectedValue(new AppError('No connection.', { reason: 'offline' }));
    await renderScreen(<EditTeamScreen route={route} />);

    fireEvent.changeText(await screen.findByDisplayValue('Ice Owls'), 'Snow Owls');
    await pressButton('Save');

    expect(await screen.findByText('You are offline. This needs a connection.')).toBeVisible();
    expect(screen.getByLabelText('Team name')).toHaveDisplayValue('Snow Owls');
  });
});

describe('team page', () => {
  it('shows the roster, recent form and latest championship', async () => {
    await renderScreen(<TeamScreen route={route} />);

    expect(await screen.findByRole('button', { name: 'Doyun Kim · Captain · #9' })).toBeVisible();
    expect(screen.getByLabelText('Recent form: Win')).toBeVisible();
    expect(screen.getByText('2026 Summer champions')).toBeVisible();
  });

  it('opens the join request of an invitation with the jersey of the profile', async () => {
    await renderScreen(<TeamScreen route={{ params: { teamId, isInvitation: true } }} />);

    await pressButton('Send request');

    expect(callFunction).toHaveBeenCalledWith(requestToJoinTeamCallable, { teamId, jersey: 17, message: '' });
  });

  it('hides the board from a pending user', async () => {
    mockOwnMembership({ status: 'pending' });

    await renderScreen(<TeamScreen route={{ params: { teamId, tab: 'board' } }} />);

    expect(await screen.findByText('Members only')).toBeVisible();
  });

  it('shares the invitation link', async () => {
    mockOwnMembership({ role: 'manager' });
    const { services } = await renderScreen(<TeamScreen route={route} />);

    await pressButton('Invite players');
    await pressButton('Share');

    expect(services.shareSheet.shareText).toHaveBeenCalledWith(
      expect.stringContaining(`bingpan://invite/${teamId}`),
    );
  });

  it('offers the invitation to a head coach who wants to leave and has no teammate', async () => {
    mockOwnMembership({ role: 'head_coach' });
    jest.mocked(watchTeam).mockReturnValue(buildLiveSource({ ...team, memberCount: 1 }));
    await renderScreen(<TeamScreen route={{ params: { teamId, tab: 'games' } }} />);

    await pressButton('More');
    await pressButton('Leave team');
    await pressButton('Invite players');

    expect(screen.getByLabelText('Invitation QR code')).toBeVisible();
  });

  it('exports the calendar in a runtime without a crypto global', async () => {
    const { services } = await renderScreen(<TeamScreen route={{ params: { teamId, tab: 'games' } }} />);
    Reflect.deleteProperty(globalThis, 'crypto');

    await pressButton('Export to calendar (.ics)');

    const expectedFile = { mimeType: 'text/calendar', content: expect.stringContaining(`UID:${wonGame.id}`) };
    await waitFor(() =>
      expect(services.shareSheet.shareFile).toHaveBeenCalledWith(expect.objectContaining(expectedFile)),
    );
  });
});

describe('team admin', () => {
  it('marks a request whose jersey is taken', async () => {
    mockOwnMembership({ role: 'coach' });

    await renderScreen(<TeamAdminScreen route={route} />);

    expect(await screen.findByText('#9 is in use')).toBeVisible();
  });

  it('asks for another jersey after a clash', async () => {
    mockOwnMembership({ role: 'coach' });
    jest
      .mocked(callFunction)
      .mockRejectedValueOnce(new AppError('Jersey 9 is taken.', { reason: 'jersey_taken' }));
    await renderScreen(<TeamAdminScreen route={route} />);

    await pressButton('Approve Mina');
    fireEvent.changeText(await screen.findByLabelText('Jersey number'), '19');
    await userEvent.press(screen.getByLabelText('Approve'));

    const expectedInput = { teamId, userId: request.userId, isApproved: true, jersey: 19 };
    expect(callFunction).toHaveBeenLastCalledWith(decideJoinRequestCallable, expectedInput);
  });

  it.each([
    ['head_coach', 3],
    ['coach', 0],
  ] as const)('offers a %s %i role and removal actions on a captain', async (role, expectedCount) => {
    mockOwnMembership({ role });
    await renderScreen(<TeamAdminScreen route={route} />);

    await pressButton(/^Doyun Kim · Captain/);

    expect(screen.getByText('Edit jersey and position')).toBeVisible();
    expect(screen.queryAllByText(/^(Change role|Make head coach|Remove from team)$/)).toHaveLength(
      expectedCount,
    );
  });

  it('asks before discarding a typed jersey', async () => {
    mockOwnMembership({ role: 'coach' });
    await renderScreen(<TeamAdminScreen route={route} />);
    await pressButton(/^Doyun Kim · Captain/);
    await pressButton('Edit jersey and position');
    await userEvent.paste(screen.getByLabelText('Jersey number'), '19');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Jersey number')).toHaveDisplayValue('19');
  });

  it('closes the menu of a member who leaves the team', async () => {
    mockOwnMembership({ role: 'head_coach' });
    const { queryClient } = await renderScreen(<TeamAdminScreen route={route} />);
    await pressButton(/^Doyun Kim · Captain/);

    await act(async () =>
      queryClient.setQueryData<Membership[]>(membershipKeys.roster(teamId), (roster) =>
        roster?.filter((member) => member.id !== captain.id),
      ),
    );

    expect(screen.queryByText('Make head coach')).toBeNull();
  });

  it('refuses a player', async () => {
    mockOwnMembership({ role: 'player' });

    await renderScreen(<TeamAdminScreen route={route} />);

    expect(await screen.findByText('No access')).toBeVisible();
  });
});
