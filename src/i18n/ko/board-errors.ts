import type { BoardErrorReason } from '@domain/board/error-reasons';

export const boardErrors: Record<BoardErrorReason, string> = {
  posting_suspended: '리그 운영자가 이 계정의 글쓰기를 정지했어요.',
  price_invalid: '가격은 150,000처럼 숫자로 입력해 주세요.',
  market_notice_not_allowed: '중고장터 글은 공지로 고정할 수 없어요.',
  report_already_resolved: '다른 운영자가 이미 처리한 신고예요.',
  operator_not_suspendable: '리그 운영자는 정지할 수 없어요. 먼저 운영자 권한을 해제해 주세요.',
  block_limit_exceeded: '{{limit}}명까지 차단할 수 있어요. 설정에서 다른 차단을 먼저 해제해 주세요.',
};
