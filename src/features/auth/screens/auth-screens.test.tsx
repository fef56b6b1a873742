import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { FirebaseError } from 'firebase/app';
import * as firebaseAuth from 'firebase/auth';
import { Fragment } from 'react';

import type { User } from '@domain/account/types';
import { buildProfile, buildUser } from '@tests/support/builders';
import { buildLiveSource } from '@tests/support/live-sources';
import { renderScreen } from '@tests/support/render-screen';

import {
  ChangePasswordScreen,
  EditProfileScreen,
  ForgotPasswordScreen,
  LoginScreen,
  ResetPasswordScreen,
  SessionGate,
  SignupScreen,
} from '..';
import { saveProfile, watchMeasurements, watchProfile } from '../api/profile-api';
import { saveUserLanguage, watchUser } from '../api/session-api';
import { signUp } from '../api/signup-api';

jest.mock('firebase/auth', () => ({
  getAuth: () => ({ config: {}, currentUser: { email: 'signed-in@example.com' } }),
  EmailAuthProvider: { credential: jest.fn() },
  confirmPasswordReset: jest.fn(),
  createUserWithEmailAndPassword: jest.fn(),
  reauthenticateWithCredential: jest.fn(),
  sendPasswordResetEmail: jest.fn(),
  signInWithEmailAndPassword: jest.fn(),
  updatePassword: jest.fn(),
  verifyPasswordResetCode: jest.fn(),
}));
jest.mock('../api/profile-api');
jest.mock('../api/session-api', () => ({
  ...jest.requireActual('../api/session-api'),
  watchUser: jest.fn(),
  saveUserLanguage: jest.fn(async () => undefined),
}));

const authSdk = jest.mocked(firebaseAuth);
const EMAIL = 'kim@example.com';

function buildAuthError(code: string): FirebaseError {
  return new FirebaseError(`auth/${code}`, code);
}

async function submitForm(valuesByLabel: Record<string, string>, buttonName: string): Promise<void> {
  for (const [label, value] of Object.entries(valuesByLabel))
    await userEvent.paste(screen.getByLabelText(label), value);
  await userEvent.press(screen.getByRole('button', { name: buttonName }));
}

afterEach(() => jest.useRealTimers());

describe('Login', () => {
  it('signs in with a trimmed, lowercased email', async () => {
    await renderScreen(<LoginScreen />);

    await submitForm({ Email: ' Kim@Example.com ', Password: 'password-1' }, 'Log in');

    expect(authSdk.signInWithEmailAndPassword).toHaveBeenCalledWith(expect.anything(), EMAIL, 'password-1');
  });

  it.each(['invalid-credential', 'user-not-found', 'wrong-password'])(
    'shows the same text for %s',
    async (code) => {
      authSdk.signInWithEmailAndPassword.mockRejectedValueOnce(buildAuthError(code));
      await renderScreen(<LoginScreen />);

      await submitForm({ Email: EMAIL, Password: 'password-1' }, 'Log in');

      expect(await screen.findByText('The email or password is not correct.')).toBeOnTheScreen();
    },
  );

  it('shows a spinner for 15 s, then a retry message with the typed values kept', async () => {
    jest.useFakeTimers();
    authSdk.signInWithEmailAndPassword.mockReturnValueOnce(new Promise(() => undefined));
    await renderScreen(<LoginScreen />);
    await submitForm({ Email: EMAIL, Password: 'password-1' }, 'Log in');

    await act(() => jest.advanceTimersByTimeAsync(14_000));
    expect(screen.getByRole('button', { name: 'Log in' })).toBeBusy();
    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(
      await screen.findByText('The server took too long to answer. Try again.', {}, { timeout: 100 }),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Log in' })).toBeEnabled();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('password-1');
  });
});

describe('Signup', () => {
  const VALUES = { Name: '김민수', Email: EMAIL, Password: 'password-1' };

  it('creates no account until every consent item is accepted', async () => {
    await renderScreen(<SignupScreen />);
    await userEvent.press(screen.getByRole('checkbox', { name: 'Agree to all' }));
    await userEvent.press(screen.getByRole('checkbox', { name: 'I am 14 or older' }));

    await submitForm(VALUES, 'Create account');

    expect(await screen.findByText('Agree to all three items to continue.')).toBeOnTheScreen();
    expect(authSdk.createUserWithEmailAndPassword).not.toHaveBeenCalled();
  });

  it('does not say that a refused email is registered', async () => {
    authSdk.createUserWithEmailAndPassword.mockRejectedValueOnce(buildAuthError('email-already-in-use'));
    await renderScreen(<SignupScreen />);
    await userEvent.press(screen.getByRole('checkbox', { name: 'Agree to all' }));

    await submitForm(VALUES, 'Create account');

    expect(await screen.findByText(/^We could not create an account with these details/)).toBeOnTheScreen();
  });

  it('opens the privacy notice over the form', async () => {
    await renderScreen(<SignupScreen />);

    await userEvent.press(screen.getByRole('button', { name: 'Read: Privacy notice' }));

    expect(screen.getByText('Who sees it in the app')).toBeOnTheScreen();
  });
});

describe('SessionGate', () => {
  function renderGate(user: User | null, hasProfile = false) {
    jest.mocked(watchUser).mockReturnValue(buildLiveSource(user));
    jest.mocked(watchProfile).mockReturnValue(buildLiveSource(hasProfile ? buildProfile() : null));
    const account = { userId: 'user-1', email: EMAIL, signupName: '김민수' };
    return renderScreen(
      <SessionGate account={account} FallbackLayout={Fragment}>
        {null}
      </SessionGate>,
    );
  }

  it('resumes at Profile setup with the signup name when consent is stored', async () => {
    await renderGate(buildUser());

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('김민수');
  });

  it('asks for consent when none is stored, even after a refused signup with that email', async () => {
    authSdk.createUserWithEmailAndPassword.mockRejectedValueOnce(buildAuthError('email-already-in-use'));
    await expect(
      signUp({
        displayName: 'Other',
        email: EMAIL,
        password: 'password-1',
        consentItems: ['age', 'terms', 'privacy'],
      }),
    ).rejects.toThrow();

    await renderGate(null);

    expect(await screen.findByRole('checkbox', { name: 'Agree to all' })).not.toBeChecked();
  });

  it('stores the app’s language when the user document has another', async () => {
    await renderGate(buildUser({ id: 'user-1', language: 'ko' }), true);

    await waitFor(() => expect(saveUserLanguage).toHaveBeenCalledWith('user-1', 'en'));
  });
});

describe('Forgot password', () => {
  it('confirms an unregistered email like any other', async () => {
    authSdk.sendPasswordResetEmail.mockRejectedValueOnce(buildAuthError('user-not-found'));
    await renderScreen(<ForgotPasswordScreen route={{ params: { email: EMAIL } }} />);

    await submitForm({}, 'Send reset link');

    expect(await screen.findByText('Check your email')).toBeOnTheScreen();
  });
});

describe('Reset password', () => {
  async function renderResetForm(): Promise<void> {
    authSdk.verifyPasswordResetCode.mockResolvedValueOnce(EMAIL);
    await renderScreen(<ResetPasswordScreen route={{ params: { actionCode: 'code' } }} />);
    await screen.findByLabelText('New password');
  }

  it('refuses a password of 7 characters', async () => {
    await renderResetForm();

    await submitForm({ 'New password': '1234567' }, 'Save new password');

    expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
    expect(authSdk.confirmPasswordReset).not.toHaveBeenCalled();
  });

  it('offers a new link when this one expires while the form is open', async () => {
    authSdk.confirmPasswordReset.mockRejectedValueOnce(buildAuthError('expired-action-code'));
    await renderResetForm();

    await submitForm({ 'New password': 'password-2' }, 'Save new password');

    expect(await screen.findByRole('button', { name: 'Get a new link' })).toBeOnTheScreen();
  });
});

describe('Change password', () => {
  it('changes nothing when the current password is wrong', async () => {
    authSdk.reauthenticateWithCredential.mockRejectedValueOnce(buildAuthError('invalid-credential'));
    await renderScreen(<ChangePasswordScreen />);

    await submitForm({ 'Current password': 'wrong', 'New password': 'password-2' }, 'Save new password');

    expect(await screen.findByText('Your current password is not correct.')).toBeOnTheScreen();
    expect(authSdk.updatePassword).not.toHaveBeenCalled();
  });
});

describe('Edit profile', () => {
  it('saves the edited fields together with the stored ones', async () => {
    jest
      .mocked(watchMeasurements)
      .mockReturnValue(buildLiveSource({ id: 'measurements', heightCm: 178, weightKg: 74 }));
    const { services } = await renderScreen(<EditProfileScreen />);

    await submitForm({ Jersey: '0', Weight: '' }, 'Save');

    expect(saveProfile).toHaveBeenCalledWith(
      {
        displayName: 'Doyun Kim',
        position: 'F',
        hand: 'L',
        photo: null,
        jersey: 0,
        heightCm: 178,
        weightKg: null,
      },
      services.mediaStore,
    );
  });
});
