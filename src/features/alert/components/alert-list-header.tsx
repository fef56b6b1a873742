import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, CountBadge, Text } from '@/components/ui';

import { useMarkAllAlertsRead, useUnreadCount } from '../hooks';

export function AlertListHeader(): ReactElement {
  const { t } = useTranslation();
  const unreadCount = useUnreadCount();
  const markAllRead = useMarkAllAlertsRead();
  return (
    <View className="min-h-touch flex-row items-center gap-3">
      <View className="flex-1 flex-row items-center gap-2">
        <Text role="heading" variant="section" className="shrink">
          {t(unreadCount > 0 ? 'alert.unreadTitle' : 'alert.allRead')}
        </Text>
        <CountBadge count={unreadCount} />
      </View>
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
