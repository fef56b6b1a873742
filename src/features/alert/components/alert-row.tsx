import { CommonActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import { getCurrentLanguage } from '@/i18n';
import { useFormatters } from '@/i18n/use-formatters';
import { joinDetails } from '@/lib/join-details';
import { getAlertTarget } from '@domain/alert/alert-target';
import { buildAlertText } from '@domain/alert/alert-text';
import type { Alert } from '@domain/alert/types';

import { AlertTypeIcon } from './alert-type-icon';
import { useOpenAlert } from '../use-open-alert';

type Props = { alert: Alert; bodyLineCount?: number };

export function AlertRow({ alert, bodyLineCount = 3 }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormatters();
  const openAlert = useOpenAlert(CommonActions.navigate);
  const { title, body } = buildAlertText(alert, getCurrentLanguage());
  const timeAgo = formatTimeAgo(alert.createdAt);

  return (
    <Touchable
      label={joinDetails(title, body, timeAgo, !alert.read && t('alert.unread'))}
      onPress={() => openAlert(getAlertTarget(alert), alert.read ? null : alert.id)}
      className="flex-row gap-3 px-4 py-3.5"
    >
      <View className={`self-start ${alert.read ? 'opacity-50' : ''}`}>
        <AlertTypeIcon type={alert.type} />
        {!alert.read && (
          <View className="absolute -right-1 -top-1 h-3.5 w-3.5 rounded-full border-2 border-surfaceCard bg-accent" />
        )}
      </View>
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-baseline gap-2">
          <Text
            variant={alert.read ? 'body' : 'bodyStrong'}
            color={alert.read ? 'secondary' : 'primary'}
            className="flex-1"
          >
            {title}
          </Text>
          <Text variant="caption" color="tertiary">
            {timeAgo}
          </Text>
        </View>
        <Text variant="detail" color={alert.read ? 'tertiary' : 'secondary'} numberOfLines={bodyLineCount}>
          {body}
        </Text>
      </View>
    </Touchable>
  );
}
