export type BoardErrorReason = 'posting_suspended';
