import { useNavigation } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SheetAction } from '@/components/ui';
import { useSession } from '@/features/auth';
import { showErrorToast } from '@/lib/toast';
import { useServices } from '@/services/services';
import type { Post } from '@domain/board/types';

import { ContentMenu } from './content-menu';
import { useCanPinNotice, useDeletePost, useSetPostNotice } from '../hooks/post-mutations';

export function PostMenu({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useSession();
  const { shareSheet } = useServices();
  const canPin = useCanPinNotice(post);
  const noticeChange = useSetPostNotice();
  const deletion = useDeletePost(post, () => navigation.isFocused() && navigation.goBack());

  const actions: SheetAction[] = [
    {
      label: t('common.share'),
      icon: 'share-outline',
      onPress: () =>
        shareSheet.shareText(`${post.title}\n${createURL(`posts/${post.id}`)}`).catch(showErrorToast),
    },
  ];
  if (post.authorId === userId) {
    actions.push({
      label: t('common.edit'),
      icon: 'create-outline',
      onPress: () => navigation.navigate('EditPost', { postId: post.id }),
    });
  }
  if (canPin) {
    actions.push({
      label: t(post.isNotice ? 'board.notice.unpin' : 'board.notice.pin'),
      icon: 'megaphone-outline',
      onPress: () => noticeChange.mutate({ postId: post.id, isNotice: !post.isNotice }),
    });
  }

  return (
    <ContentMenu
      kind="post"
      text={post}
      target={{ postId: post.id, commentId: null }}
      actions={actions}
      deletion={deletion}
    />
  );
}
