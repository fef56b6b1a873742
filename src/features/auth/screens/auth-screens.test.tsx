import { screen, userEvent } from '@testing-library/react-native';

import { AppError } from '@/lib/errors';
import { renderScreen } from '@tests/support/render-screen';

import { LoginScreen } from './login-screen';
import { signIn } from '../api/session-api';

jest.mock('../api/session-api');

async function submitLogin(email: string): Promise<void> {
  await userEvent.paste(screen.getByLabelText('Email'), email);
  await userEvent.paste(screen.getByLabelText('Password'), 'password-1');
  await userEvent.press(screen.getByRole('button', { name: 'Log in' }));
}

it('signs in with a trimmed, lowercased email', async () => {
  await renderScreen(<LoginScreen />);

  await submitLogin(' Kim@Example.com ');

  expect(signIn).toHaveBeenCalledWith(
    { email: 'kim@example.com', password: 'password-1' },
    expect.anything(),
  );
});

it('keeps the typed values after a refusal', async () => {
  jest.mocked(signIn).mockRejectedValue(new AppError('Refused.', { reason: 'invalid_credentials' }));
  await renderScreen(<LoginScreen />);

  await submitLogin('kim@example.com');

  expect(await screen.findByText('The email or password is not correct.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('kim@example.com');
});
