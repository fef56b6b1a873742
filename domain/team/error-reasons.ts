export type TeamErrorReason = 'jersey_taken';
