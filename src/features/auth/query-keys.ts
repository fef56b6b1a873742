export const authKeys = {
  user: (userId: string) => ['user', userId] as const,
  profile: (userId: string) => ['profile', userId] as const,
  operatorClaim: ['operatorClaim'] as const,
};
