import type { AccountErrorReason } from '@domain/account/error-reasons';

export const accountErrors: Record<AccountErrorReason, string> = {
  email_invalid: 'name@example.com 형식으로 입력해 주세요.',
  invalid_credentials: '이메일이나 비밀번호가 맞지 않아요.',
  password_incorrect: '현재 비밀번호가 맞지 않아요.',
  too_many_attempts: '시도 횟수가 너무 많아요. 몇 분 뒤에 다시 시도해 주세요.',
  signup_refused:
    '입력한 정보로는 가입할 수 없어요. 내용을 확인하거나, 로그인 또는 비밀번호 찾기를 이용해 주세요.',
  consent_required: '세 항목에 모두 동의해야 계속할 수 있어요.',
  reset_link_invalid: '만료됐거나 이미 사용한 링크예요. 새 링크를 받아 주세요.',
  recent_sign_in_required: '계속하려면 비밀번호를 다시 입력해 주세요.',
  deletion_requires_handover: '{{teamName}}의 감독을 맡고 있어요. 먼저 감독을 넘겨 주세요.',
  last_operator: '리그 운영자는 한 명 이상 있어야 해요. 먼저 다른 운영자를 추가해 주세요.',
  account_not_found: '이 이메일로 가입을 마친 사용자가 없어요. 주소를 확인해 주세요.',
};
