export const settingsKeys = {
  languagePreference: ['languagePreference'] as const,
  operators: ['operators'] as const,
  coachedTeams: (teamIds: string[]) => ['coachedTeams', teamIds] as const,
};
