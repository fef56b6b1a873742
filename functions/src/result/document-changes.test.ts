import type { Transaction } from 'firebase-admin/firestore';

import { applyDocumentChanges } from './document-changes';

const TRANSACTION = {} as Transaction;

function buildChanges(changeCount: number) {
  return Array.from({ length: changeCount }, () => ({ byteCount: 900_000, apply: jest.fn() }));
}

it('reports no remaining change when all fit in the commit', () => {
  expect(applyDocumentChanges(TRANSACTION, buildChanges(2))).toBe(0);
});

it('leaves the changes that exceed the size limit for the next commit', () => {
  const changes = buildChanges(5);

  const remainingCount = applyDocumentChanges(TRANSACTION, changes);

  expect(remainingCount).toBe(3);
  expect(changes.map(({ apply }) => apply.mock.calls.length)).toEqual([1, 1, 0, 0, 0]);
});
