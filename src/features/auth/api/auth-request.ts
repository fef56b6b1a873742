import { FirebaseError } from 'firebase/app';

import { AppError } from '@/lib/errors';
import { requestOnline } from '@/lib/network';
import type { ErrorReason } from '@domain/errors';

/** These codes share one reason, so that no error text tells whether an email is registered. */
const CREDENTIAL_ERROR_CODES = [
  'auth/expired-action-code',
  'auth/invalid-action-code',
  'auth/invalid-credential',
  'auth/user-disabled',
  'auth/user-not-found',
  'auth/wrong-password',
];

const REASON_BY_AUTH_CODE: Record<string, ErrorReason> = {
  'auth/email-already-in-use': 'signup_refused',
  'auth/invalid-email': 'email_invalid',
  'auth/too-many-requests': 'too_many_attempts',
};

/** `credentialErrorReason` is reported when Firebase refuses the request's email, password or action code. */
export async function sendAuthRequest<Result>(
  sendRequest: () => Promise<Result>,
  credentialErrorReason: ErrorReason = 'invalid_credentials',
): Promise<Result> {
  try {
    return await requestOnline(sendRequest);
  } catch (error) {
    if (!(error instanceof FirebaseError)) throw error;
    const reason = CREDENTIAL_ERROR_CODES.includes(error.code)
      ? credentialErrorReason
      : REASON_BY_AUTH_CODE[error.code];
    throw reason ? new AppError(error.message, { reason }) : error;
  }
}
