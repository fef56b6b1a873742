import type { AccountErrorReason } from '@domain/account/error-reasons';

export const accountErrors: Record<AccountErrorReason, string> = {
  email_invalid: 'Enter an email address such as name@example.com.',
  invalid_credentials: 'The email or password is not correct.',
};
