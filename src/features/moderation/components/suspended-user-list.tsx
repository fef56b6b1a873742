import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardRow, EmptyState, List, QueryView } from '@/components/ui';
import { useFormatters } from '@/i18n/use-formatters';

import { UserActionRow } from './user-action-row';
import type { SuspendedUser } from '../api';
import { useSetUserSuspension, useSuspendedUsers } from '../hooks';

function SuspendedUserRow({ user }: { user: SuspendedUser }): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const suspensionChange = useSetUserSuspension();
  return (
    <UserActionRow
      userId={user.id}
      subtitle={t('moderation.suspension.since', { date: formatTime(user.suspendedAt, 'date') })}
      actionLabel={t('moderation.suspension.restore')}
      isLoading={suspensionChange.isPending}
      onAction={() => suspensionChange.mutate({ userId: user.id, isSuspended: false })}
    />
  );
}

export function SuspendedUserList(): ReactElement {
  const { t } = useTranslation();
  const query = useSuspendedUsers();
  return (
    <QueryView query={query}>
      {(users) => (
        <List
          query={query}
          data={users}
          keyExtractor={(user) => user.id}
          renderItem={({ item: user, index }) => (
            <CardRow isFirst={index === 0} isLast={index === users.length - 1}>
              <SuspendedUserRow key={user.id} user={user} />
            </CardRow>
          )}
          ListEmptyComponent={
            <EmptyState
              icon="people"
              title={t('moderation.suspension.emptyTitle')}
              message={t('moderation.suspension.emptyMessage')}
            />
          }
        />
      )}
    </QueryView>
  );
}
