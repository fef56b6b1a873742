import { buildMembership } from '@tests/support/builders';

import { groupRosterByPosition, listStaff, listTakenJerseys } from './roster';

it('groups members by position in jersey order', () => {
  const roster = [
    buildMembership({ position: 'F', jersey: null }),
    buildMembership({ position: null, jersey: 8 }),
    buildMembership({ position: 'F', jersey: 99 }),
    buildMembership({ position: 'G', jersey: 31 }),
    buildMembership({ position: 'F', jersey: 0 }),
  ];

  const groups = groupRosterByPosition(roster);

  expect(groups.map(({ position, members }) => [position, members.map((member) => member.jersey)])).toEqual([
    ['F', [0, 99, null]],
    ['D', []],
    ['G', [31]],
    [null, [8]],
  ]);
});

it('lists staff from the head coach down, without players', () => {
  const roster = (['captain', 'player', 'head_coach', 'manager'] as const).map((role) =>
    buildMembership({ role }),
  );

  expect(listStaff(roster).map((member) => member.role)).toEqual(['head_coach', 'manager', 'captain']);
});

it('lists the jerseys of other members, including 0', () => {
  const roster = [22, null, 0].map((jersey) => buildMembership({ jersey }));
  const ownMembership = buildMembership({ jersey: 17 });

  expect(listTakenJerseys([...roster, ownMembership], ownMembership.userId)).toEqual([0, 22]);
});
