import { buildComment } from '@tests/support/board-builders';

import { listPrivateThreads } from './private-threads';

const COMMENTS = [
  { ...buildComment({ authorId: 'seller', body: 'Reply to Kim' }), readerIds: ['seller', 'kim'] },
  { ...buildComment({ authorId: 'lee', body: 'From Lee' }), readerIds: ['seller', 'lee'] },
  { ...buildComment({ authorId: 'kim', body: 'From Kim' }), readerIds: ['seller', 'kim'] },
];

it('lists each buyer once, with the latest comment of either party', () => {
  expect(listPrivateThreads(COMMENTS, [])).toMatchObject([
    { buyerId: 'kim', latestComment: { body: 'Reply to Kim' } },
    { buyerId: 'lee', latestComment: { body: 'From Lee' } },
  ]);
});

it('omits the thread of a blocked buyer, even when the seller wrote last', () => {
  expect(listPrivateThreads(COMMENTS, ['kim'])).toMatchObject([{ buyerId: 'lee' }]);
});
