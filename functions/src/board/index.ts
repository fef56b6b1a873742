export { queuePrivateCommentAlert, queuePublicCommentAlert } from './comment-alerts';
export { countPostComments, countPostLikes } from './post-counters';
export { deleteRemovedPostMedia } from './post-media';
export { removeBoardContent } from './remove-board-content';
export { resolveReport } from './resolve-report';
export { setPostNotice } from './set-post-notice';
export { setUserSuspension } from './set-user-suspension';
