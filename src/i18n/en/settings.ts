export const settings = {
  title: 'Settings',
  sections: { preferences: 'Preferences', support: 'Help and policies', account: 'Account' },
  language: {
    title: 'Language',
    message: 'Push alerts use this language too.',
    options: { device: 'Same as phone', ko: '한국어', en: 'English' },
  },
  alerts: 'Alert settings',
  blockedUsers: 'Blocked users',
  inquiries: 'Inquiries',
  version: 'Version {{version}}',
  signOutMessage:
    'Push alerts stop, and the lists saved on this phone are cleared. Unsent game sheets stay for your next login.',
  deletion: {
    title: 'Delete account',
    removed: {
      title: 'Permanently deleted',
      items: [
        'Your login, profile, height, weight and photos',
        'Team memberships, attendance and likes',
        'Alerts, inquiries, reports and unsent sheets',
      ],
    },
    kept: {
      title: 'Kept as “Deleted user”',
      items: [
        'Published results, stats and game sheets',
        'The text of your posts and comments, with listings marked Sold',
      ],
    },
    archivedTeam: 'You are the only member of {{teamName}}, so the team will be archived.',
    handover: {
      title: 'Hand over your team first',
      message: 'A team always needs a head coach. Give the role to another member, then come back here.',
      action: 'Choose a new head coach',
    },
    confirmTitle: 'Delete your account?',
    confirmMessage: 'This cannot be undone. Your records cannot be linked to a new account.',
    confirm: 'Delete for good',
    done: 'Your account has been deleted.',
  },
  operators: {
    title: 'Operators',
    description: 'Operators manage leagues, publish results, moderate the boards and answer inquiries.',
    footnote: 'Changes apply at once, without logging out. The last operator cannot be removed.',
    you: 'You',
    add: 'Add operator',
    grantMessage: 'Enter the email that they signed up with. They get the same rights as you.',
    grant: 'Grant role',
    granted: 'The operator has been added.',
    revokeLabel: 'Revoke role: {{name}}',
    revokeTitle: 'Revoke the operator role?',
    revokeMessage: '{{email}} loses the operator console at once. The account and its teams stay.',
    revokeOwnMessage: 'You lose the operator console at once. Only another operator can give it back.',
    revoke: 'Revoke role',
    revoked: 'The operator role has been revoked.',
  },
};
