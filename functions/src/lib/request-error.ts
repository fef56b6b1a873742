import type { ErrorDetails } from '@domain/errors';
import { type FunctionsErrorCode, HttpsError } from 'firebase-functions/https';

/** A refusal. `message` is for developers; the app shows the text of `details.reason`. */
export class RequestError extends HttpsError {
  constructor(
    code: FunctionsErrorCode,
    message: string,
    override readonly details: ErrorDetails,
  ) {
    super(code, message, details);
  }
}
