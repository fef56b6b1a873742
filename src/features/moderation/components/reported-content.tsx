import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, ErrorBanner, Skeleton, SkeletonBlock, Text, Touchable } from '@/components/ui';
import { AuthorLink, PostSummary } from '@/features/board';
import { useFormatters } from '@/i18n/use-formatters';
import type { QueryState } from '@/lib/query-state';
import type { Comment, Post } from '@domain/board/types';

import { SuspendButton } from './suspend-button';

type Props = { postId: string; query: QueryState<Post | Comment | null> };

export function ReportedContent({ postId, query: { data: content, error } }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatUserName } = useFormatters();
  const navigation = useNavigation();

  if (content === null) {
    return <Banner tone="info" icon="trash-outline" message={t('moderation.reports.alreadyDeleted')} />;
  }
  if (content === undefined) {
    if (error) return <ErrorBanner error={error} />;
    return (
      <Skeleton className="">
        <SkeletonBlock className="h-28 rounded-control" />
      </Skeleton>
    );
  }
  return (
    <View className="gap-2 rounded-control bg-background p-3">
      <View className="flex-row items-center justify-between gap-2">
        <AuthorLink text={content} />
        {content.authorId !== null && (
          <SuspendButton userId={content.authorId} name={formatUserName(content.author)} />
        )}
      </View>
      <Touchable
        label={'title' in content ? content.title : content.body}
        onPress={() => navigation.navigate('Post', { postId })}
        className="min-h-touch justify-center"
      >
        {'title' in content ? <PostSummary post={content} /> : <Text>{content.body}</Text>}
      </Touchable>
    </View>
  );
}
