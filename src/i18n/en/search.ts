export const search = {
  placeholder: 'Team or player name',
  teams: 'Teams',
  players: 'Players',
  noTeam: 'No team',
  resultCount_one: '{{count}} result',
  resultCount_other: '{{count}} results',
  prompt: {
    title: 'Find a team or player',
    message: 'Type any part of a name. For a Korean name, initial consonants such as ㄱㅁㅅ work too.',
  },
  noResults: { title: 'No search results', message: 'Check the spelling, or type less of the name.' },
};
