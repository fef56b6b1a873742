import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Banner, ErrorBanner, ListRow, RowGroup, Section, Text } from '@/components/ui';
import { useSession, useUserSummary } from '@/features/auth';
import { useFormatters } from '@/i18n/use-formatters';
import type { PrivateThread } from '@domain/board/private-threads';

import { usePrivateThreads } from '../hooks/comments';

type Props = { postId: string; sellerId: string };

function ThreadRow({ postId, sellerId, thread }: Props & { thread: PrivateThread }): ReactElement {
  const { buyerId, latestComment } = thread;
  const { formatTimeAgo, formatUserName } = useFormatters();
  const navigation = useNavigation();
  const otherUserId = useSession().userId === sellerId ? buyerId : sellerId;
  const otherUser = useUserSummary(otherUserId);

  return (
    <ListRow
      title={formatUserName(otherUser)}
      subtitle={latestComment.body}
      leading={<Avatar user={otherUser} colorId={otherUserId} size={36} />}
      trailing={
        <Text variant="caption" color="tertiary">
          {formatTimeAgo(latestComment.createdAt)}
        </Text>
      }
      onPress={() => navigation.navigate('PrivateThread', { postId, sellerId, buyerId })}
    />
  );
}

/** The seller's thread with each buyer, or a buyer's own thread and the way to start it. */
export function PrivateThreads({ postId, sellerId }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useSession();
  const { data: threads = [], error, hasMore, loadMore } = usePrivateThreads(postId);

  if (threads.length > 0) {
    return (
      <Section title={t('board.private.title')} caption={t('board.private.caption')}>
        <RowGroup>
          {threads.map((thread) => (
            <ThreadRow key={thread.buyerId} postId={postId} sellerId={sellerId} thread={thread} />
          ))}
          {hasMore && userId === sellerId && (
            <ListRow
              icon="time-outline"
              title={t('board.comment.showEarlier')}
              hasChevron={false}
              onPress={loadMore}
            />
          )}
        </RowGroup>
      </Section>
    );
  }
  if (userId === sellerId) return <ErrorBanner error={error} />;
  return (
    <Banner
      icon="lock-closed"
      title={t('board.private.start')}
      message={t('board.private.startHint')}
      onPress={() => navigation.navigate('PrivateThread', { postId, sellerId, buyerId: userId })}
    />
  );
}
