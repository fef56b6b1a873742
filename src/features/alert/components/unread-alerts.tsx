import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup, Section } from '@/components/ui';

import { AlertRow } from './alert-row';
import { useLatestUnreadAlerts } from '../hooks';

export function UnreadAlerts(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const alerts = useLatestUnreadAlerts();
  if (alerts.length === 0) return null;
  return (
    <Section
      title={t('alert.unreadTitle')}
      caption={t('common.seeAll')}
      onCaptionPress={() => navigation.navigate('Alerts')}
    >
      <RowGroup>
        {alerts.map((alert) => (
          <AlertRow key={alert.id} alert={alert} bodyLineCount={2} />
        ))}
      </RowGroup>
    </Section>
  );
}
