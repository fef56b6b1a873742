export const home = {
  nextGame: 'Next game',
  today: 'Today',
  daysLeft_one: 'Tomorrow',
  daysLeft_other: 'In {{count}} days',
  goingCount: '{{count}} going',
  goalieCount_one: '{{count}} goalie',
  goalieCount_other: '{{count}} goalies',
  recentResults: 'Recent results',
  browseLeagues: 'Browse leagues',
  pendingRequest: 'Your request is waiting for approval',
  noGame: {
    title: 'No game is scheduled',
    message: 'You will get an alert when your team’s next game is added.',
    teamPage: 'Roster, board and invitations',
  },
  noTeam: {
    title: 'Find your team',
    message: 'Join a team to see your next game, notices and stats here.',
    find: 'Find a team',
    create: 'Create a team',
  },
};
