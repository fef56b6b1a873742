import Constants from 'expo-constants';
import {
  type ActionCodeSettings,
  confirmPasswordReset,
  EmailAuthProvider,
  getAuth,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  updatePassword,
  verifyPasswordResetCode,
} from 'firebase/auth';

import { getCurrentLanguage } from '@/i18n';
import { getErrorDetails } from '@/lib/errors';
import { getCurrentUser } from '@/lib/firebase';
import type { PasswordChange } from '@domain/account/schemas';

import { sendAuthRequest } from './auth-request';
import { signIn, signOut } from './session-api';

export type PasswordReset = { actionCode: string; email: string; newPassword: string };

function buildResetLinkSettings(): ActionCodeSettings {
  const bundleId = Constants.expoConfig?.ios?.bundleIdentifier;
  const packageName = Constants.expoConfig?.android?.package;
  return {
    url: `https://${getAuth().config.authDomain}`,
    handleCodeInApp: true,
    iOS: bundleId ? { bundleId } : undefined,
    android: packageName ? { packageName } : undefined,
  };
}

/** Succeeds for an unregistered email too, even in a project without email enumeration protection. */
export async function sendResetLink(email: string): Promise<void> {
  const auth = getAuth();
  auth.languageCode = getCurrentLanguage();
  try {
    await sendAuthRequest(() => sendPasswordResetEmail(auth, email, buildResetLinkSettings()));
  } catch (error) {
    if (getErrorDetails(error).reason !== 'invalid_credentials') throw error;
  }
}

/** Returns the email of the account that `actionCode` resets. */
export function fetchResetEmail(actionCode: string): Promise<string> {
  return sendAuthRequest(() => verifyPasswordResetCode(getAuth(), actionCode), 'reset_link_invalid');
}

export async function resetPassword({ actionCode, email, newPassword }: PasswordReset): Promise<void> {
  const auth = getAuth();
  await sendAuthRequest(() => confirmPasswordReset(auth, actionCode, newPassword), 'reset_link_invalid');
  // A reset revokes the account's refresh tokens, so its session here is renewed or else ended.
  if (auth.currentUser?.email === email) await signIn({ email, password: newPassword }).catch(signOut);
}

/** Renews the token's `auth_time`, which a password change and account deletion require to be recent. */
export async function reauthenticateUser(password: string): Promise<void> {
  const user = getCurrentUser();
  const credential = EmailAuthProvider.credential(user.email ?? '', password);
  await sendAuthRequest(() => reauthenticateWithCredential(user, credential), 'password_incorrect');
}

export async function changePassword({ currentPassword, newPassword }: PasswordChange): Promise<void> {
  await reauthenticateUser(currentPassword);
  await sendAuthRequest(() => updatePassword(getCurrentUser(), newPassword));
}
