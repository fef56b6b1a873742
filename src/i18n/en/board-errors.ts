import type { BoardErrorReason } from '@domain/board/error-reasons';

export const boardErrors: Record<BoardErrorReason, string> = {
  posting_suspended: 'An operator has suspended your account from posting.',
  price_invalid: 'Enter the price in won, such as 150,000.',
  market_notice_not_allowed: 'A market post cannot be pinned as a notice.',
  report_already_resolved: 'Another operator has already handled this report.',
  operator_not_suspendable: 'An operator cannot be suspended. Revoke the operator role first.',
  block_limit_exceeded: 'You can block up to {{limit}} users. Unblock someone in Settings first.',
};
