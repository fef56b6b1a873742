import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui';

import { QueueTiles } from './queue-tiles';
import { useQueueCounts } from '../hooks';

/** The console's queues as a section of another screen. Only an operator can read their counts. */
export function OperatorQueues(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section
      title={t('operator.console.title')}
      caption={t('common.seeAll')}
      onCaptionPress={() => navigation.navigate('OperatorConsole')}
    >
      <QueueTiles counts={useQueueCounts().data} />
    </Section>
  );
}
