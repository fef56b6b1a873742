export type AccountErrorReason =
  | 'email_invalid'
  | 'invalid_credentials'
  | 'password_incorrect'
  | 'too_many_attempts'
  | 'signup_refused'
  | 'consent_required'
  | 'reset_link_invalid'
  | 'recent_sign_in_required'
  | 'deletion_requires_handover'
  | 'last_operator'
  | 'account_not_found';
