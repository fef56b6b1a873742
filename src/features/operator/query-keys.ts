export const operatorKeys = {
  queueCounts: ['operator', 'queueCounts'] as const,
};
