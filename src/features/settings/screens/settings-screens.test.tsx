import { act, screen, userEvent, waitFor, within } from '@testing-library/react-native';

import { reauthenticateUser, signOut } from '@/features/auth';
import { deleteAccountDrafts } from '@/features/draft';
import { LegalScreen } from '@/features/legal';
import { watchUserMemberships } from '@/features/membership/api';
import { callFunction } from '@/lib/call-function';
import { AppError } from '@/lib/errors';
import { setOperatorRoleCallable } from '@domain/account/callables';
import type { Team } from '@domain/team/types';
import { buildMembership, buildTeam, buildUser } from '@tests/support/builders';
import { buildLiveSource } from '@tests/support/live-sources';
import { pressButton } from '@tests/support/press-button';
import { renderScreen, SESSION_USER_ID } from '@tests/support/render-screen';

import { DeleteAccountScreen, OperatorsScreen, SettingsScreen } from '..';
import { deleteAccount, watchOperators, watchTeams } from '../api';

const mockUnregisterDevice = jest.fn();

jest.mock('../api');
jest.mock('@/features/membership/api');
jest.mock('@/features/auth/api/password-api');
jest.mock('@/features/auth/api/session-api');
jest.mock('@/features/alert', () => ({ useUnregisterDevice: () => mockUnregisterDevice }));
jest.mock('@/features/draft', () => ({ deleteAccountDrafts: jest.fn(async () => undefined) }));

describe('Settings', () => {
  async function confirmSignOut(): Promise<void> {
    await renderScreen(<SettingsScreen />);
    await pressButton('Log out');
    await userEvent.press(within(screen.getByLabelText('Log out?')).getByRole('button', { name: 'Log out' }));
  }

  it.each([
    ['Alert settings', 'AlertSettings'],
    ['Blocked users', 'BlockedUsers'],
    ['Inquiries', 'Inquiries'],
  ])('opens %s', async (label, name) => {
    const { onNavigate } = await renderScreen(<SettingsScreen />);

    await pressButton(label);

    expect(onNavigate).toHaveBeenCalledWith(expect.objectContaining({ name }));
  });

  it('signs out after a confirmation', async () => {
    await confirmSignOut();

    await waitFor(() => expect(signOut).toHaveBeenCalled());
  });

  it('stays signed in while the device would keep receiving the account’s push', async () => {
    mockUnregisterDevice.mockRejectedValueOnce(new AppError('The device is offline.', { reason: 'offline' }));

    await confirmSignOut();

    expect(await screen.findByText('You are offline. This needs a connection.')).toBeOnTheScreen();
    expect(signOut).not.toHaveBeenCalled();
  });
});

describe('Legal', () => {
  it('shows the sections of the terms', async () => {
    await renderScreen(<LegalScreen route={{ params: { document: 'terms' } }} />);

    expect(screen.getByText(/^You must be 14 or older/)).toBeOnTheScreen();
  });
});

describe('Delete account', () => {
  function renderAsHeadCoachOf(teams: Team[]) {
    const memberships = teams.map((team) => buildMembership({ team, role: 'head_coach' }));
    jest.mocked(watchUserMemberships).mockReturnValue(buildLiveSource(memberships));
    jest.mocked(watchTeams).mockReturnValue(buildLiveSource(teams));
    return renderScreen(<DeleteAccountScreen />);
  }

  async function confirmDeletion(): Promise<void> {
    await userEvent.paste(screen.getByLabelText('Current password'), 'password-1');
    await pressButton('Delete account');
    await pressButton('Delete for good');
  }

  it('clears the account’s drafts and signs out after the deletion', async () => {
    const { services } = await renderAsHeadCoachOf([]);

    await confirmDeletion();

    expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
    expect(deleteAccountDrafts).toHaveBeenCalledWith(SESSION_USER_ID, services.fileStore);
    expect(signOut).toHaveBeenCalled();
  });

  it('deletes nothing when the password is wrong', async () => {
    jest
      .mocked(reauthenticateUser)
      .mockRejectedValueOnce(new AppError('Refused.', { reason: 'password_incorrect' }));
    await renderAsHeadCoachOf([]);

    await confirmDeletion();

    expect(await screen.findByText('Your current password is not correct.')).toBeOnTheScreen();
    expect(deleteAccount).not.toHaveBeenCalled();
    expect(deleteAccountDrafts).not.toHaveBeenCalled();
  });

  it('sends a head coach with teammates to hand over', async () => {
    const team = buildTeam({ memberCount: 2 });
    const { onNavigate } = await renderAsHeadCoachOf([team]);

    await pressButton(/Choose a new head coach/);

    expect(onNavigate).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'TeamAdmin', params: { teamId: team.id } }),
    );
    expect(screen.queryByLabelText('Current password')).not.toBeOnTheScreen();
  });

  it('warns a team’s only member that it will be archived', async () => {
    await renderAsHeadCoachOf([buildTeam({ memberCount: 1 })]);

    expect(await screen.findByText(/only member of Ice Owls/)).toBeOnTheScreen();
  });
});

describe('Operators', () => {
  const OWN_USER = buildUser({ id: SESSION_USER_ID });
  const OTHER_USER = buildUser({ email: 'lee@example.com' });

  it('offers no revocation of the last operator', async () => {
    jest.mocked(watchOperators).mockReturnValue(buildLiveSource([OWN_USER]));

    await renderScreen(<OperatorsScreen />);

    expect(await screen.findByText('You')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Revoke role/ })).not.toBeOnTheScreen();
  });

  it('revokes another operator after a confirmation', async () => {
    jest.mocked(watchOperators).mockReturnValue(buildLiveSource([OWN_USER, OTHER_USER]));
    await renderScreen(<OperatorsScreen />);

    await pressButton('Revoke role: lee@example.com');
    await userEvent.press(screen.getByText('Revoke role'));

    expect(callFunction).toHaveBeenCalledWith(setOperatorRoleCallable, {
      userId: OTHER_USER.id,
      isOperator: false,
    });
  });

  it('reports a revocation that fails after its sheet was closed', async () => {
    let rejectCall = (_error: Error): void => undefined;
    jest.mocked(callFunction).mockReturnValueOnce(new Promise((_resolve, reject) => (rejectCall = reject)));
    jest.mocked(watchOperators).mockReturnValue(buildLiveSource([OWN_USER, OTHER_USER]));
    await renderScreen(<OperatorsScreen />);
    await pressButton('Revoke role: lee@example.com');
    await userEvent.press(screen.getByText('Revoke role'));
    await pressButton('Cancel');

    await act(async () => rejectCall(new AppError('No response.', { reason: 'timeout' })));

    expect(await screen.findByText(/took too long/)).toBeOnTheScreen();
  });
});
