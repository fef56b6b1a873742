import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type SheetAction, Text } from '@/components/ui';
import { useSession } from '@/features/auth';
import { useDisclosure } from '@/lib/use-disclosure';
import { isListing } from '@domain/board/listing';
import type { Comment, Post } from '@domain/board/types';

import { AuthorLink } from './author-link';
import { CommentEditSheet } from './comment-edit-sheet';
import { ContentMenu } from './content-menu';
import type { CommentThread } from '../api/comments';
import { useDeleteComment } from '../hooks/comments';
import { useIsSuspended } from '../hooks/safety';

type Props = { post: Post; thread: CommentThread; comment: Comment };

function CommentMenu({ post, thread, comment }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useSession();
  const isSuspended = useIsSuspended();
  const deletion = useDeleteComment(thread, comment);
  const editSheet = useDisclosure();
  const { authorId } = comment;
  const isPublic = !thread.readerIds;
  const isSeller = isListing(post) && post.authorId === userId;

  const actions: SheetAction[] = [];
  if (authorId === userId && !isSuspended) {
    actions.push({ label: t('common.edit'), icon: 'create-outline', onPress: editSheet.open });
  }
  if (isSeller && isPublic && authorId !== null && authorId !== userId) {
    actions.push({
      label: t('board.private.reply'),
      icon: 'lock-closed-outline',
      onPress: () =>
        navigation.navigate('PrivateThread', { postId: post.id, sellerId: userId, buyerId: authorId }),
    });
  }

  return (
    <>
      <ContentMenu
        kind="comment"
        text={comment}
        target={isPublic ? { postId: post.id, commentId: comment.id } : null}
        actions={actions}
        deletion={deletion}
      />
      {editSheet.isOpen && <CommentEditSheet thread={thread} comment={comment} onClose={editSheet.close} />}
    </>
  );
}

export function CommentRow({ post, thread, comment }: Props): ReactElement {
  const { t } = useTranslation();
  const isByPostAuthor = comment.authorId !== null && comment.authorId === post.authorId;
  const postAuthorLabel = t(isListing(post) ? 'board.market.seller' : 'board.post.author');

  return (
    <View className="py-2">
      <View className="-mr-2.5 flex-row items-center justify-between">
        <AuthorLink text={comment} roleLabel={isByPostAuthor ? postAuthorLabel : undefined} />
        {/* The list recycles rows, and an open sheet must not pass to another comment. */}
        <CommentMenu key={comment.id} post={post} thread={thread} comment={comment} />
      </View>
      <Text selectable className="pl-12">
        {comment.body}
      </Text>
    </View>
  );
}
