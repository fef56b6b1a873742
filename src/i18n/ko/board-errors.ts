import type { BoardErrorReason } from '@domain/board/error-reasons';

export const boardErrors: Record<BoardErrorReason, string> = {
  posting_suspended: '리그 운영자가 이 계정의 글쓰기를 정지했어요.',
};
