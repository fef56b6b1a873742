import { z } from 'zod';

import { i18n } from '@/i18n';
import type { ErrorDetails, ErrorReason } from '@domain/errors';

/** A failure with a known cause. `message` is for developers; the user sees the text of `details.reason`. */
export class AppError extends Error {
  readonly details: ErrorDetails;

  constructor(message: string, details: ErrorDetails) {
    super(message);
    this.details = details;
  }
}

const REASON_BY_FIREBASE_CODE: Record<string, ErrorReason> = {
  'auth/network-request-failed': 'unreachable',
  'auth/user-token-expired': 'sign_in_required',
  'functions/deadline-exceeded': 'timeout',
  // The functions SDK also reports a failed connection as internal.
  'functions/internal': 'unreachable',
  'functions/unauthenticated': 'sign_in_required',
  'functions/unavailable': 'unreachable',
  'deadline-exceeded': 'timeout',
  'not-found': 'not_found',
  'permission-denied': 'permission_denied',
  unauthenticated: 'sign_in_required',
  unavailable: 'unreachable',
};

export function isErrorReason(value: unknown): value is ErrorReason {
  return typeof value === 'string' && i18n.exists(`errors.${value}`);
}

const errorDetailsSchema = z.object({
  reason: z.custom<ErrorReason>(isErrorReason),
  values: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
});

export function parseErrorDetails(value: unknown): ErrorDetails | undefined {
  return errorDetailsSchema.safeParse(value).data;
}

const thrownErrorSchema = z
  .object({ code: z.string().optional(), details: z.unknown().optional() })
  .catch({});

/** The cause of any thrown value: an AppError, a function's refusal or a Firebase SDK error. */
export function getErrorDetails(error: unknown): ErrorDetails {
  const { code = '', details } = thrownErrorSchema.parse(error);
  return parseErrorDetails(details) ?? { reason: REASON_BY_FIREBASE_CODE[code] ?? 'unknown' };
}

/** Whether the same request may succeed once the connection is better. */
export function isConnectionError(error: unknown): boolean {
  return ['offline', 'unreachable', 'timeout'].includes(getErrorDetails(error).reason);
}

export function getReasonText({ reason, values }: ErrorDetails): string {
  return i18n.t(`errors.${reason}`, { replace: values });
}

export function getErrorText(error: unknown): string {
  return getReasonText(getErrorDetails(error));
}
