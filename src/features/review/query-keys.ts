export const reviewKeys = { queue: ['reviewQueue'] as const };
