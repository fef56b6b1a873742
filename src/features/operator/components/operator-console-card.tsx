import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, CountBadge, Icon, ListRow } from '@/components/ui';
import { useSession } from '@/features/auth';
import { joinDetails } from '@/lib/join-details';

import { useQueueCounts } from '../hooks';
import { formatQueueCount, QUEUES } from '../queues';

function ConsoleLink(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const counts = useQueueCounts().data;
  const totalCount = QUEUES.reduce((sum, { name }) => sum + (counts?.[name] ?? 0), 0);
  const countLabels = QUEUES.map(
    ({ name }) => `${t(`operator.queues.${name}`)} ${formatQueueCount(counts?.[name])}`,
  );

  return (
    <Card>
      <ListRow
        title={t('operator.console.title')}
        subtitle={joinDetails(...countLabels)}
        leading={
          <View className="my-1 h-10 w-10 items-center justify-center rounded-full bg-infoTint">
            <Icon name="shield-checkmark" color="info" />
          </View>
        }
        trailing={<CountBadge count={totalCount} />}
        onPress={() => navigation.navigate('OperatorConsole')}
      />
    </Card>
  );
}

/** The way into the console, with what is waiting there. Renders nothing for other users. */
export function OperatorConsoleCard(): ReactElement | null {
  return useSession().isOperator ? <ConsoleLink /> : null;
}
