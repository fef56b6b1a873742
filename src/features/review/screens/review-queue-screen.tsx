import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardRow, EmptyState, List, ListRow, QueryView, Screen, TeamLogo } from '@/components/ui';
import { formatGameTitle } from '@/features/game';
import { useFormatters } from '@/i18n/use-formatters';
import { joinDetails } from '@/lib/join-details';
import type { Game } from '@domain/game/types';

import { useReviewQueue } from '../hooks';

function QueueRow({ game }: { game: Game }): ReactElement {
  const { t } = useTranslation();
  const { formatTime, formatTimeAgo } = useFormatters();
  const navigation = useNavigation();
  const logos = (
    <View className="flex-row gap-0.5">
      <TeamLogo team={game.homeTeam} size={28} />
      <TeamLogo team={game.awayTeam} size={28} />
    </View>
  );
  return (
    <ListRow
      leading={logos}
      title={formatGameTitle(game)}
      subtitle={joinDetails(
        formatTime(game.startsAt, 'day'),
        game.submittedAt !== null &&
          t('review.queue.submitted', { timeAgo: formatTimeAgo(game.submittedAt) }),
      )}
      onPress={() => navigation.navigate('Review', { gameId: game.id })}
    />
  );
}

export function ReviewQueueScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queue = useReviewQueue();
  return (
    <Screen title={t('review.queue.title')} subtitle={t('review.queue.order')}>
      <QueryView query={queue}>
        {(games) => (
          <List
            query={queue}
            data={games}
            keyExtractor={(game) => game.id}
            renderItem={({ item, index }) => (
              <CardRow isFirst={index === 0} isLast={index === games.length - 1}>
                <QueueRow game={item} />
              </CardRow>
            )}
            ListEmptyComponent={
              <EmptyState
                icon="checkmark-done"
                title={t('review.queue.emptyTitle')}
                message={t('review.queue.emptyMessage')}
                action={{ label: t('common.goBack'), onPress: navigation.goBack }}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
