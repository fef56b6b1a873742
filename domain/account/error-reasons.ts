export type AccountErrorReason = 'email_invalid' | 'invalid_credentials';
