import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  CardRow,
  EmptyState,
  Icon,
  List,
  QueryView,
  Screen,
  TeamLogo,
  Text,
  Touchable,
} from '@/components/ui';
import { formatGameTitle } from '@/features/game';
import { useFormatters } from '@/i18n/use-formatters';
import { joinDetails } from '@/lib/join-details';
import type { Game } from '@domain/game/types';

import { useReviewQueue } from '../hooks';

function QueueRow({ game }: { game: Game }): ReactElement {
  const { t } = useTranslation();
  const { formatTime, formatTimeAgo } = useFormatters();
  const navigation = useNavigation();
  const caption = joinDetails(
    formatTime(game.startsAt, 'day'),
    game.submittedAt !== null && t('review.queue.submitted', { timeAgo: formatTimeAgo(game.submittedAt) }),
  );
  return (
    <Touchable
      label={`${formatGameTitle(game)}, ${caption}`}
      onPress={() => navigation.navigate('Review', { gameId: game.id })}
      className="flex-row items-center gap-3 px-4 py-3"
    >
      <View className="flex-1 gap-1.5">
        {[game.homeTeam, game.awayTeam].map((team) => (
          <View key={team.id} className="flex-row items-center gap-2">
            <TeamLogo team={team} size={26} />
            <Text variant="bodyStrong" numberOfLines={1} className="flex-1">
              {team.name}
            </Text>
          </View>
        ))}
        <Text variant="caption" color="tertiary">
          {caption}
        </Text>
      </View>
      <Icon name="chevron-forward" size={16} color="tertiary" />
    </Touchable>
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
