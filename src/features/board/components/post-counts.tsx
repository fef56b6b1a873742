import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName, Text } from '@/components/ui';
import type { Post } from '@domain/board/types';

function IconCount({ icon, count }: { icon: IconName; count: number }): ReactElement | null {
  if (count === 0) return null;
  return (
    <View className="flex-row items-center gap-1">
      <Icon name={icon} size={15} color="tertiary" />
      <Text variant="caption" color="secondary">
        {count}
      </Text>
    </View>
  );
}

export function PostCounts({ post }: { post: Post }): ReactElement {
  return (
    <View className="flex-row justify-end gap-2.5">
      <IconCount icon="chatbubble-outline" count={post.commentCount} />
      <IconCount icon="heart-outline" count={post.likeCount} />
    </View>
  );
}
