export type AccountErrorReason = 'invalid_credentials';
