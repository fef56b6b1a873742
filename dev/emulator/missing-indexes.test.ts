import { findMissingIndexes, type Index } from './missing-indexes';

function buildGameIndex(order: string): Index {
  return {
    collectionGroup: 'games',
    queryScope: 'COLLECTION',
    fields: [
      { fieldPath: 'status', order: 'ASCENDING' },
      { fieldPath: 'startsAt', order },
    ],
  };
}

it('accepts a declared index', () => {
  expect(
    findMissingIndexes([buildGameIndex('ASCENDING')], {
      indexes: [buildGameIndex('ASCENDING')],
      fieldOverrides: [],
    }),
  ).toEqual([]);
});

it('reports an index that is declared only in the other direction', () => {
  const usedIndexes = [buildGameIndex('DESCENDING')];

  expect(
    findMissingIndexes(usedIndexes, { indexes: [buildGameIndex('ASCENDING')], fieldOverrides: [] }),
  ).toEqual(usedIndexes);
});

it('accepts a collection-group index that a field override declares', () => {
  const usedIndex = {
    collectionGroup: 'likes',
    queryScope: 'COLLECTION_GROUP',
    fields: [{ fieldPath: 'userId', order: 'ASCENDING' }],
  };
  const override = {
    collectionGroup: 'likes',
    fieldPath: 'userId',
    indexes: [{ queryScope: 'COLLECTION_GROUP', order: 'ASCENDING' }],
  };

  expect(findMissingIndexes([usedIndex], { indexes: [], fieldOverrides: [override] })).toEqual([]);
});
