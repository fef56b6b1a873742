export const moderation = {
  reports: {
    title: 'Reports',
    tab: 'Open reports',
    kinds: { post: 'Post', comment: 'Comment' },
    reporter: 'Reported by {{name}}',
    alreadyDeleted: 'The reported content is already deleted.',
    remove: 'Remove',
    dismiss: 'Dismiss',
    resolved: { removed: 'The content is removed.', dismissed: 'The report is dismissed.' },
    emptyTitle: 'No reports to review',
    emptyMessage: 'Reported posts and comments appear here, oldest first.',
  },
  suspension: {
    tab: 'Suspended users',
    suspend: 'Suspend',
    badge: 'Suspended',
    confirmTitle: 'Suspend {{name}} from posting?',
    confirmMessage:
      'They cannot write or edit posts and comments until an operator restores them. Their teams and records are not affected.',
    suspended: 'The user is suspended from posting.',
    since: 'Since {{date}}',
    restore: 'Restore',
    restored: 'The user can post again.',
    emptyTitle: 'Nobody is suspended',
    emptyMessage: 'Users whom you suspend from a report appear here, where you can restore them.',
  },
  blocked: {
    title: 'Blocked users',
    description: 'Their posts and comments are hidden from you. They are not told.',
    emptyTitle: 'You have not blocked anyone',
    emptyMessage: 'You can block a user from the menu of their post or comment.',
  },
};
