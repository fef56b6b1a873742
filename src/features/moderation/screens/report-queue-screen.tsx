import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, Tabs } from '@/components/ui';

import { ReportList } from '../components/report-list';
import { SuspendedUserList } from '../components/suspended-user-list';

const TAB_NAMES = ['reports', 'suspension'] as const;

export function ReportQueueScreen(): ReactElement {
  const { t } = useTranslation();
  const [tabName, setTabName] = useState<(typeof TAB_NAMES)[number]>('reports');
  const options = TAB_NAMES.map((value) => ({ value, label: t(`moderation.${value}.tab`) }));
  return (
    <Screen
      title={t('moderation.reports.title')}
      headerContent={<Tabs options={options} value={tabName} onChange={setTabName} />}
    >
      {tabName === 'reports' ? <ReportList /> : <SuspendedUserList />}
    </Screen>
  );
}
