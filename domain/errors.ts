import type { AccountErrorReason } from './account/error-reasons';
import type { BoardErrorReason } from './board/error-reasons';
import type { InquiryErrorReason } from './inquiry/error-reasons';
import type { MediaErrorReason } from './media/error-reasons';
import type { PlayoffErrorReason } from './playoff/error-reasons';
import type { SeasonErrorReason } from './season/error-reasons';
import type { SheetErrorReason } from './sheet/error-reasons';
import type { TeamErrorReason } from './team/error-reasons';

export type CommonErrorReason =
  | 'sign_in_required'
  | 'operator_required'
  | 'staff_required'
  | 'permission_denied'
  | 'invalid_input'
  | 'integer_required'
  | 'not_found'
  | 'rate_limit_exceeded'
  | 'photo_unreadable'
  | 'photo_limit_exceeded'
  | 'offline'
  | 'unreachable'
  | 'timeout'
  | 'unknown';

/** Why an action failed. The app has Korean and English text for each reason. */
export type ErrorReason =
  | CommonErrorReason
  | AccountErrorReason
  | BoardErrorReason
  | InquiryErrorReason
  | MediaErrorReason
  | PlayoffErrorReason
  | SeasonErrorReason
  | SheetErrorReason
  | TeamErrorReason;

export type ErrorDetails = {
  reason: ErrorReason;
  /** Interpolated into the reason's text, for example `{ limit: 100 }`. */
  values?: Record<string, string | number>;
};
