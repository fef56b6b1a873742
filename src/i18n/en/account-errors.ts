import type { AccountErrorReason } from '@domain/account/error-reasons';

export const accountErrors: Record<AccountErrorReason, string> = {
  email_invalid: 'Enter an email address such as name@example.com.',
  invalid_credentials: 'The email or password is not correct.',
  password_incorrect: 'Your current password is not correct.',
  too_many_attempts: 'Too many attempts. Wait a few minutes and try again.',
  signup_refused:
    'We could not create an account with these details. Check them, or try logging in or resetting your password.',
  consent_required: 'Agree to all three items to continue.',
  reset_link_invalid: 'It has expired or has already been used. Ask for a new one.',
  recent_sign_in_required: 'Enter your password again to continue.',
  deletion_requires_handover: 'You are the head coach of {{teamName}}. Hand over the role first.',
  last_operator: 'The league needs at least one operator. Add another operator first.',
  account_not_found: 'Nobody has finished signing up with this email. Check the address.',
};
