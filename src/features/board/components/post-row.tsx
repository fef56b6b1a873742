import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Card, Text, Touchable } from '@/components/ui';
import { useFormatters } from '@/i18n/use-formatters';
import { joinDetails } from '@/lib/join-details';
import type { Post } from '@domain/board/types';

import { PostCounts } from './post-counts';
import { PostThumbnail } from './post-thumbnail';

/** More than two lines hold, and far less text to lay out than a whole body. */
const EXCERPT_LENGTH = 160;

function NoticeSummary({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2">
      <Badge tone="accent" label={t('board.notice.badge')} />
      <Text variant="bodyStrong" numberOfLines={2} className="flex-1">
        {post.title}
      </Text>
    </View>
  );
}

export function PostSummary({ post }: { post: Post }): ReactElement {
  return (
    <View className="flex-row gap-3">
      <View className="flex-1 gap-1">
        <Text variant="bodyStrong" numberOfLines={2}>
          {post.title}
        </Text>
        <Text variant="detail" color="secondary" numberOfLines={2}>
          {post.body.slice(0, EXCERPT_LENGTH).replace(/\s+/g, ' ')}
        </Text>
      </View>
      {post.thumbnailKey !== null && <PostThumbnail post={post} size={64} />}
    </View>
  );
}

export function PostRow({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const { formatTimeAgo, formatUserName } = useFormatters();
  const navigation = useNavigation();
  const byline = joinDetails(formatUserName(post.author), formatTimeAgo(post.createdAt));

  return (
    <Touchable
      label={`${post.title}, ${joinDetails(post.isNotice && t('board.notice.badge'), byline)}`}
      onPress={() => navigation.navigate('Post', { postId: post.id })}
      className="mb-3"
    >
      <Card className="gap-2.5 p-4">
        {post.isNotice ? <NoticeSummary post={post} /> : <PostSummary post={post} />}
        <View className="flex-row items-center gap-2">
          <Text variant="caption" color="tertiary" numberOfLines={1} className="flex-1">
            {byline}
          </Text>
          <PostCounts post={post} />
        </View>
      </Card>
    </Touchable>
  );
}
