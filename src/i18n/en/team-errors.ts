import type { TeamErrorReason } from '@domain/team/error-reasons';

export const teamErrors: Record<TeamErrorReason, string> = {
  jersey_taken: 'Number {{jersey}} is already taken on this team.',
};
