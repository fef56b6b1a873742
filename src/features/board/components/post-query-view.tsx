import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryView } from '@/components/ui';
import type { QueryState } from '@/lib/query-state';
import type { Post } from '@domain/board/types';

import { PostSkeleton } from './skeletons';

type Props = { query: QueryState<Post | null>; children(post: Post): ReactNode };

/** A QueryView that explains why a post cannot be read. */
export function PostQueryView({ query, children }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (query.data === null) {
    return (
      <EmptyState
        icon="trash"
        title={t('board.post.unavailableTitle')}
        message={t('board.post.unavailableMessage')}
        action={{ label: t('common.goBack'), onPress: navigation.goBack }}
      />
    );
  }
  return (
    <QueryView query={query} skeleton={<PostSkeleton />}>
      {children}
    </QueryView>
  );
}
