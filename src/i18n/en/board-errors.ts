import type { BoardErrorReason } from '@domain/board/error-reasons';

export const boardErrors: Record<BoardErrorReason, string> = {
  posting_suspended: 'An operator has suspended your account from posting.',
};
