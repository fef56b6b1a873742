export const attendance = {
  title: 'Attendance',
  answers: { going: 'Going', maybe: 'Maybe', not_going: 'Not going', unanswered: 'No answer' },
  gameMoved: 'The game has moved. Please answer again.',
  noGoalie: 'No goalie has said they are going.',
};
