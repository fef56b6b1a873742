export const authKeys = {
  user: (userId: string) => ['user', userId] as const,
  profile: (userId: string) => ['profile', userId] as const,
  measurements: ['measurements'] as const,
  operatorClaim: ['operatorClaim'] as const,
  resetEmail: (actionCode: string) => ['resetEmail', actionCode] as const,
};

/** Tells SessionGate that the account's documents are missing because it is being deleted. */
export const ACCOUNT_DELETION_MUTATION_KEY = ['accountDeletion'];
