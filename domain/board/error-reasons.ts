export type BoardErrorReason =
  | 'posting_suspended'
  | 'price_invalid'
  | 'market_notice_not_allowed'
  | 'report_already_resolved'
  | 'operator_not_suspendable'
  | 'block_limit_exceeded';
