import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Text } from '@/components/ui';
import { isListing } from '@domain/board/listing';
import type { Post } from '@domain/board/types';

import { AuthorLink } from './author-link';
import { LikeButton } from './like-button';
import { ListingDetails } from './listing-details';
import { PostPhotos } from './post-photos';
import { useAuthorStaffRole } from '../hooks/post-queries';

export function PostArticle({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const role = useAuthorStaffRole(post);
  const photos = <PostPhotos photoKeys={post.photoKeys} />;

  return (
    <View className="gap-4 border-b border-border pb-5">
      <View className="flex-row items-center justify-between gap-3">
        <AuthorLink text={post} roleLabel={role ? t(`common.roles.${role}`) : undefined} />
        {post.isNotice && <Badge tone="accent" label={t('board.notice.badge')} />}
        {isListing(post) && <Badge label={t(`board.market.categories.${post.category}`)} />}
      </View>
      <View className="gap-1">
        <Text role="heading" variant="title" selectable>
          {post.title}
        </Text>
        {isListing(post) && <ListingDetails listing={post} />}
      </View>
      {isListing(post) && photos}
      <Text selectable>{post.body}</Text>
      {!isListing(post) && photos}
      <LikeButton post={post} />
    </View>
  );
}
