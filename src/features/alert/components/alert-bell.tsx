import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CountBadge, IconButton } from '@/components/ui';
import { joinDetails } from '@/lib/join-details';

import { formatUnreadCount } from '../format-unread-count';
import { useUnreadCount } from '../hooks';

export function AlertBell(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();
  return (
    <IconButton
      icon="notifications-outline"
      label={joinDetails(t('alert.title'), unreadCount > 0 && formatUnreadCount(unreadCount))}
      badge={<CountBadge count={unreadCount} />}
      onPress={() => navigation.navigate('Alerts')}
    />
  );
}
