import { canPinNotice, hasBlockedAuthor } from './permissions';
import type { BoardScope } from './types';

const SCOPES: BoardScope[] = [
  { board: 'global', teamId: null },
  { board: 'market', teamId: null },
  { board: 'team', teamId: 'owls' },
  { board: 'team', teamId: 'tigers' },
];

it('lets an operator pin on the global board only', () => {
  const scopes = SCOPES.filter((scope) => canPinNotice(scope, { isOperator: true, staffTeamIds: [] }));

  expect(scopes).toEqual([{ board: 'global', teamId: null }]);
});

it('lets staff pin on their own team board only', () => {
  const scopes = SCOPES.filter((scope) => canPinNotice(scope, { isOperator: false, staffTeamIds: ['owls'] }));

  expect(scopes).toEqual([{ board: 'team', teamId: 'owls' }]);
});

it.each([
  ['spammer', true],
  ['teammate', false],
  [null, false],
])('reports author %s as blocked: %s', (authorId, expected) => {
  expect(hasBlockedAuthor({ blockedUserIds: ['spammer'] }, { authorId })).toBe(expected);
});
