import type { BoardScope, Post } from './types';

type InitialPostFields = BoardScope &
  Pick<Post, 'isNotice' | 'saleStatus' | 'likeCount' | 'commentCount' | 'deleted'>;

/** The fields of a new post that an edit of its content leaves unchanged. */
export function buildInitialPostFields({ board, teamId }: BoardScope, isNotice: boolean): InitialPostFields {
  return {
    board,
    teamId,
    isNotice,
    saleStatus: board === 'market' ? 'selling' : null,
    likeCount: 0,
    commentCount: 0,
    deleted: false,
  };
}
