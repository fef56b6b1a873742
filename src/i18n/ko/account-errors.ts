import type { AccountErrorReason } from '@domain/account/error-reasons';

export const accountErrors: Record<AccountErrorReason, string> = {
  email_invalid: 'name@example.com 형식으로 입력해 주세요.',
  invalid_credentials: '이메일이나 비밀번호가 맞지 않아요.',
};
