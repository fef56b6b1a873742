import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Text } from '@/components/ui';

import { formatUnreadCount } from '../format-unread-count';
import { useMarkAllAlertsRead, useUnreadCount } from '../hooks';

export function AlertListHeader(): ReactElement {
  const { t } = useTranslation();
  const unreadCount = useUnreadCount();
  const markAllRead = useMarkAllAlertsRead();
  return (
    <View className="min-h-touch flex-row items-center gap-3">
      <Text variant="label" color="secondary" className="flex-1">
        {unreadCount > 0 ? formatUnreadCount(unreadCount) : t('alert.allRead')}
      </Text>
      {unreadCount > 0 && (
        <Button
          size="compact"
          variant="ghost"
          icon="checkmark-done"
          label={t('alert.markAllRead')}
          isLoading={markAllRead.isPending}
          onPress={markAllRead.mutate}
          className="-mr-3"
        />
      )}
    </View>
  );
}
