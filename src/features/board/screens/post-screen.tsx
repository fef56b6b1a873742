import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, Section } from '@/components/ui';
import { useSession } from '@/features/auth';
import { isListing } from '@domain/board/listing';
import { hasBlockedAuthor } from '@domain/board/permissions';
import type { Post } from '@domain/board/types';

import { BlockedState } from '../components/blocked-state';
import { CommentList } from '../components/comment-list';
import { PostArticle } from '../components/post-article';
import { PostMenu } from '../components/post-menu';
import { PostQueryView } from '../components/post-query-view';
import { PrivateThreads } from '../components/private-threads';
import { useBoardName } from '../hooks/board-name';
import { usePost } from '../hooks/post-queries';

function PostHeader({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const count = post.commentCount;
  return (
    <>
      <PostArticle post={post} />
      {isListing(post) && post.authorId !== null && (
        <PrivateThreads postId={post.id} sellerId={post.authorId} />
      )}
      <Section title={count > 0 ? t('board.comment.count', { count }) : t('board.comment.title')} />
    </>
  );
}

export function PostScreen({ route }: StaticScreenProps<{ postId: string }>): ReactElement {
  const { postId } = route.params;
  const { t } = useTranslation();
  const { user } = useSession();
  const query = usePost(postId);
  const boardName = useBoardName(query.data);
  const blockedAuthorId = query.data && hasBlockedAuthor(user, query.data) ? query.data.authorId : null;

  return (
    // A link to another post reuses this route, and must not inherit its typed comment or open sheet.
    <Screen
      key={postId}
      title={boardName ?? t('common.tabs.boards')}
      action={query.data && blockedAuthorId === null && <PostMenu post={query.data} />}
    >
      <PostQueryView query={query}>
        {(post) =>
          blockedAuthorId === null ? (
            <CommentList post={post} thread={{ postId }} header={<PostHeader post={post} />} />
          ) : (
            <BlockedState userId={blockedAuthorId} />
          )
        }
      </PostQueryView>
    </Screen>
  );
}
