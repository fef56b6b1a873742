export const membershipKeys = {
  roster: (teamId: string) => ['roster', teamId] as const,
  byUser: (userId: string, status: string) => ['memberships', userId, status] as const,
};
