import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Card, Screen, Text } from '@/components/ui';
import { useSession, useUserSummary } from '@/features/auth';
import { useFormatters } from '@/i18n/use-formatters';
import { isListing } from '@domain/board/listing';
import type { Post } from '@domain/board/types';

import { BlockedState } from '../components/blocked-state';
import { CommentList } from '../components/comment-list';
import { PostQueryView } from '../components/post-query-view';
import { PostThumbnail } from '../components/post-thumbnail';
import { PriceLine } from '../components/price-line';
import { usePost } from '../hooks/post-queries';

function ThreadHeader({ post, otherUserName }: { post: Post; otherUserName: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-3 pb-2">
      <Card className="flex-row items-center gap-3 p-3">
        <PostThumbnail post={post} size={64} />
        <View className="flex-1 gap-1">
          <Text variant="bodyStrong" numberOfLines={2}>
            {post.title}
          </Text>
          {isListing(post) && <PriceLine listing={post} variant="row" />}
        </View>
      </Card>
      <Banner tone="info" icon="lock-closed" message={t('board.private.readers', { name: otherUserName })} />
    </View>
  );
}

type Props = StaticScreenProps<{ postId: string; sellerId: string; buyerId: string }>;

export function PrivateThreadScreen({ route }: Props): ReactElement {
  const { postId, sellerId, buyerId } = route.params;
  const { t } = useTranslation();
  const { formatUserName } = useFormatters();
  const { userId, user } = useSession();
  const query = usePost(postId);
  const otherUserId = userId === sellerId ? buyerId : sellerId;
  const otherUserName = formatUserName(useUserSummary(otherUserId));

  return (
    <Screen title={t('board.private.title')} subtitle={otherUserName}>
      {user.blockedUserIds.includes(otherUserId) ? (
        <BlockedState userId={otherUserId} />
      ) : (
        <PostQueryView query={query}>
          {(post) => (
            <CommentList
              post={post}
              thread={{ postId, readerIds: [sellerId, buyerId] }}
              header={<ThreadHeader post={post} otherUserName={otherUserName} />}
            />
          )}
        </PostQueryView>
      )}
    </Screen>
  );
}
