export const moderationKeys = {
  openReports: ['openReports'] as const,
  reportedComment: (reportId: string) => ['reportedComment', reportId] as const,
  suspendedUsers: ['suspendedUsers'] as const,
};
