import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { ActionBar, Button, List, QueryView, Text } from '@/components/ui';
import { isListing } from '@domain/board/listing';
import type { Comment, Post } from '@domain/board/types';

import { CommentComposer } from './comment-composer';
import { CommentRow } from './comment-row';
import { CommentsSkeleton } from './skeletons';
import { SuspensionBanner } from './suspension-banner';
import type { CommentThread } from '../api/comments';
import { useComments } from '../hooks/comments';
import { useIsSuspended } from '../hooks/safety';

/** Lets the last comments scroll above the keyboard, which covers the end of the list. */
function KeyboardSpacer(): ReactElement {
  const height = useKeyboardState((keyboard) => keyboard.height);
  return <View style={{ height }} />;
}

type Props = { post: Post; thread: CommentThread; header: ReactNode };

/** A screen's body: `header`, the thread's comments, and the composer. */
export function CommentList({ post, thread, header }: Props): ReactElement {
  const { t } = useTranslation();
  const isSuspended = useIsSuspended();
  const query = useComments(thread);
  const listRef = useRef<FlashListRef<Comment>>(null);
  const [sentCommentId, setSentCommentId] = useState<string | null>(null);
  const lastCommentId = query.data?.at(-1)?.id;

  useEffect(() => {
    if (lastCommentId === sentCommentId) listRef.current?.scrollToEnd();
  }, [lastCommentId, sentCommentId]);

  const publicLabel = t(isListing(post) ? 'board.market.commentPlaceholder' : 'board.comment.placeholder');
  const composerLabel = thread.readerIds ? t('board.private.placeholder') : publicLabel;
  const earlierButton = (query.hasMore || query.isLoadingMore) && (
    <Button
      variant="secondary"
      size="compact"
      label={t('board.comment.showEarlier')}
      isLoading={query.isLoadingMore}
      onPress={query.loadMore}
    />
  );
  const emptyState = (
    <View className="pt-2">
      <QueryView isCompact query={query} skeleton={<CommentsSkeleton />}>
        {() => (
          <Text variant="detail" color="tertiary" className="py-8 text-center">
            {t(thread.readerIds ? 'board.private.empty' : 'board.comment.empty')}
          </Text>
        )}
      </QueryView>
    </View>
  );

  return (
    <>
      <List
        ref={listRef}
        query={{ refetch: query.refetch }}
        data={query.data ?? []}
        keyExtractor={(comment) => comment.id}
        renderItem={({ item }) => <CommentRow post={post} thread={thread} comment={item} />}
        ListHeaderComponent={
          <View className="gap-5 pb-1">
            {header}
            {earlierButton}
          </View>
        }
        ListEmptyComponent={emptyState}
        ListFooterComponent={KeyboardSpacer}
      />
      <ActionBar>
        {isSuspended ? (
          <SuspensionBanner />
        ) : (
          <CommentComposer thread={thread} label={composerLabel} onSent={setSentCommentId} />
        )}
      </ActionBar>
    </>
  );
}
