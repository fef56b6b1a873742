import { buildMembership } from '@tests/support/builders';

import { groupRosterByAnswer, isCurrentAttendance } from './attendance';

it('groups members by answer and lists the rest as unanswered', () => {
  const [goingMember, unansweredMember] = [buildMembership(), buildMembership()];

  const groups = groupRosterByAnswer(
    [goingMember, unansweredMember],
    [{ userId: goingMember.userId, answer: 'going' }],
  );

  expect(groups).toEqual({ going: [goingMember], maybe: [], not_going: [], unanswered: [unansweredMember] });
});

it('ignores the answer of a departed member', () => {
  expect(groupRosterByAnswer([], [{ userId: 'departed', answer: 'going' }]).going).toEqual([]);
});

it('does not count an answer after the game has moved', () => {
  expect(isCurrentAttendance({ gameStartsAt: 1000 }, { startsAt: 2000 })).toBe(false);
});
