import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardRow, EmptyState, IconButton, List, QueryView, Screen } from '@/components/ui';

import { AlertListHeader } from '../components/alert-list-header';
import { AlertRow } from '../components/alert-row';
import { PushPermissionBanner } from '../components/push-permission-banner';
import { useAlerts } from '../hooks';

export function AlertsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useAlerts();

  return (
    <Screen
      title={t('alert.title')}
      action={
        <IconButton
          icon="options-outline"
          label={t('alert.settings.title')}
          onPress={() => navigation.navigate('AlertSettings')}
        />
      }
    >
      <QueryView query={query}>
        {(alerts) => (
          <List
            query={query}
            data={alerts}
            keyExtractor={(alert) => alert.id}
            ListHeaderComponent={
              <View className="gap-2 pb-1">
                <PushPermissionBanner />
                {alerts.length > 0 && <AlertListHeader />}
              </View>
            }
            ListEmptyComponent={
              <EmptyState
                icon="notifications"
                title={t('alert.empty.title')}
                message={t('alert.empty.message')}
              />
            }
            renderItem={({ item, index }) => (
              <CardRow isFirst={index === 0} isLast={index === alerts.length - 1}>
                <AlertRow alert={item} />
              </CardRow>
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}
