import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, Text, Touchable } from '@/components/ui';
import { playSelectionHaptic } from '@/lib/haptics';
import type { Post } from '@domain/board/types';

import { useLike } from '../hooks/likes';

export function LikeButton({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const { isLiked, likeCount, toggleLike } = useLike(post);
  const color = isLiked ? 'accent' : 'secondary';
  const appearance = isLiked ? 'border-accent bg-accentTint' : 'border-transparent bg-fill';

  function handlePress(): void {
    playSelectionHaptic();
    toggleLike();
  }

  return (
    <Touchable
      role="checkbox"
      label={`${t('board.post.like')}, ${likeCount}`}
      aria-checked={isLiked}
      onPress={handlePress}
      className={`min-h-touch flex-row items-center gap-1.5 self-start rounded-full border px-4 ${appearance}`}
    >
      <Icon name={isLiked ? 'heart' : 'heart-outline'} size={18} color={color} />
      <Text variant="label" color={color}>
        {t('board.post.like')}
      </Text>
      {likeCount > 0 && (
        <Text variant="label" color={color}>
          {likeCount}
        </Text>
      )}
    </Touchable>
  );
}
