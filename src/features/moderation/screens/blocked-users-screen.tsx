import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardRow, EmptyState, List, Screen, Text } from '@/components/ui';
import { useSession } from '@/features/auth';
import { useSetUserBlocked } from '@/features/board';

import { UserActionRow } from '../components/user-action-row';

function BlockedUserRow({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const blockChange = useSetUserBlocked(userId);
  return (
    <UserActionRow
      userId={userId}
      actionLabel={t('board.block.unblock')}
      isLoading={blockChange.isPending}
      onAction={() => blockChange.mutate(false)}
    />
  );
}

export function BlockedUsersScreen(): ReactElement {
  const { t } = useTranslation();
  const { blockedUserIds } = useSession().user;
  return (
    <Screen title={t('moderation.blocked.title')}>
      {blockedUserIds.length === 0 ? (
        <EmptyState
          icon="happy"
          title={t('moderation.blocked.emptyTitle')}
          message={t('moderation.blocked.emptyMessage')}
        />
      ) : (
        <List
          data={blockedUserIds}
          keyExtractor={(userId) => userId}
          renderItem={({ item: userId, index }) => (
            <CardRow isFirst={index === 0} isLast={index === blockedUserIds.length - 1}>
              <BlockedUserRow key={userId} userId={userId} />
            </CardRow>
          )}
          ListHeaderComponent={
            <Text variant="detail" color="secondary" className="pb-3 pt-1">
              {t('moderation.blocked.description')}
            </Text>
          }
        />
      )}
    </Screen>
  );
}
