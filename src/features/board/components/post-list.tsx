import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState, FloatingButton, type IconName, List, QueryView } from '@/components/ui';
import { useOwnTeamIds } from '@/features/membership';
import { isListing } from '@domain/board/listing';
import type { Board, Post } from '@domain/board/types';

import { ListingRow } from './listing-row';
import { PostRow } from './post-row';
import { MarketSkeleton, PostListSkeleton } from './skeletons';
import type { PostFilter } from '../api/posts';
import { usePosts } from '../hooks/post-queries';

const EMPTY_ICONS: Record<Board | 'filtered', IconName> = {
  global: 'chatbubbles',
  team: 'chatbubbles',
  market: 'pricetag',
  filtered: 'search',
};

function renderPost({ item: post }: { item: Post }): ReactElement {
  return isListing(post) ? <ListingRow listing={post} /> : <PostRow post={post} />;
}

type Props = PostFilter & { onClearFilters?(): void };

/** One board's posts and its write button, filling a screen's body. */
export function PostList({ onClearFilters, ...filter }: Props): ReactElement {
  const { board, teamId, category, saleStatus } = filter;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { teamIds } = useOwnTeamIds();
  const query = usePosts(filter);
  const canWrite = teamId === null || teamIds.includes(teamId);
  const emptyKind = category || saleStatus ? 'filtered' : board;
  const clearAction = onClearFilters && { label: t('board.empty.filtered.action'), onPress: onClearFilters };

  return (
    <View className="flex-1 overflow-hidden">
      <QueryView query={query} skeleton={board === 'market' ? <MarketSkeleton /> : <PostListSkeleton />}>
        {(posts) => (
          <List
            // Another filter starts at the top.
            key={JSON.stringify(filter)}
            query={query}
            data={posts}
            keyExtractor={(post) => post.id}
            renderItem={renderPost}
            hasFloatingButton={canWrite}
            ListEmptyComponent={
              <EmptyState
                icon={EMPTY_ICONS[emptyKind]}
                title={t(`board.empty.${emptyKind}.title`)}
                message={t(`board.empty.${emptyKind}.message`)}
                action={emptyKind === 'filtered' ? clearAction : undefined}
              />
            }
          />
        )}
      </QueryView>
      {canWrite && (
        <FloatingButton
          label={t('board.write')}
          onPress={() => navigation.navigate('NewPost', { board, teamId })}
        />
      )}
    </View>
  );
}
