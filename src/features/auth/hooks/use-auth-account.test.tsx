import { act, renderHookAsync } from '@testing-library/react-native';

import { useAuthAccount } from './use-auth-account';
import { type AuthAccount, watchAuthAccount } from '../api/session-api';

jest.mock('../api/session-api');

const ACCOUNT: AuthAccount = { userId: 'user-1', email: 'kim@example.com', signupName: '김민수' };

async function emitAuthState(account: AuthAccount | null): Promise<void> {
  const [onChange] = jest.mocked(watchAuthAccount).mock.lastCall!;
  await act(async () => onChange(account));
}

async function simulateEarlierLaunch(authStates: (AuthAccount | null)[]): Promise<void> {
  const { unmountAsync } = await renderHookAsync(useAuthAccount);
  for (const account of authStates) await emitAuthState(account);
  await unmountAsync();
}

async function renderUntilRestoreTimeout() {
  const { result } = await renderHookAsync(useAuthAccount);
  await act(() => jest.advanceTimersByTimeAsync(2000));
  return result;
}

beforeAll(() => jest.useFakeTimers());

it('returns the last account when Firebase Auth has not answered within 2 s', async () => {
  await simulateEarlierLaunch([ACCOUNT]);

  const result = await renderUntilRestoreTimeout();

  expect(result.current).toEqual(ACCOUNT);
});

it('returns null once Firebase Auth refuses the last account', async () => {
  await simulateEarlierLaunch([ACCOUNT]);
  const result = await renderUntilRestoreTimeout();

  await emitAuthState(null);

  expect(result.current).toBeNull();
});

it('does not return an account that has signed out', async () => {
  await simulateEarlierLaunch([ACCOUNT, null]);

  const result = await renderUntilRestoreTimeout();

  expect(result.current).toBeUndefined();
});
