export const alertKeys = {
  list: ['alerts'] as const,
  latestUnread: ['latestUnreadAlerts'] as const,
  unreadCounts: ['unreadAlertCount'] as const,
  unreadCount: (newestAlertId: string | undefined) => ['unreadAlertCount', newestAlertId] as const,
  prefs: ['alertPrefs'] as const,
  pushPermission: ['pushPermission'] as const,
  deviceTokenId: ['deviceTokenId'] as const,
};
