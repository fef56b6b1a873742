import { canChangeRole, canRemoveMember, isHeadCoachMembership, isStaffMembership } from './membership';
import { type Role, STAFF_ROLES } from './types';

it.each(STAFF_ROLES)('counts an approved %s as staff', (role) => {
  expect(isStaffMembership({ role, status: 'approved' })).toBe(true);
});

it.each(['pending', 'rejected', 'left'] as const)('grants no permission with status %s', (status) => {
  expect(isStaffMembership({ role: 'head_coach', status })).toBe(false);
  expect(isHeadCoachMembership({ role: 'head_coach', status })).toBe(false);
});

it.each<[Role, Role, boolean]>([
  ['player', 'player', false],
  ['captain', 'player', true],
  ['coach', 'captain', false],
  ['head_coach', 'coach', true],
  ['coach', 'head_coach', false],
  ['head_coach', 'head_coach', false],
])('decides whether a %s can remove a %s: %s', (actorRole, memberRole, expected) => {
  const actor = { role: actorRole, status: 'approved' } as const;

  expect(canRemoveMember(actor, { role: memberRole, status: 'approved' })).toBe(expected);
});

it.each<[Role, Role, boolean]>([
  ['head_coach', 'player', true],
  ['coach', 'player', false],
  ['head_coach', 'head_coach', false],
])('decides whether a %s can change the role of a %s: %s', (actorRole, memberRole, expected) => {
  const actor = { role: actorRole, status: 'approved' } as const;

  expect(canChangeRole(actor, { role: memberRole, status: 'approved' })).toBe(expected);
});
