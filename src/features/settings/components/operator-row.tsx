import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Badge, IconButton, ListRow } from '@/components/ui';
import { useProfile, useSession } from '@/features/auth';

import type { Operator } from '../api';

type Props = { operator: Operator; canRevoke: boolean; onRevoke(): void };

export function OperatorRow({ operator, canRevoke, onRevoke }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useSession();
  const { data: profile } = useProfile(operator.id);
  const summary = profile ?? { displayName: operator.email, photoKey: null };

  return (
    <View className="flex-row items-center">
      <View className="flex-1">
        <ListRow
          leading={<Avatar user={summary} colorId={operator.id} />}
          title={summary.displayName}
          subtitle={operator.email}
          trailing={operator.id === userId && <Badge tone="accent" label={t('settings.operators.you')} />}
          hasChevron={false}
          onPress={() => navigation.navigate('Player', { userId: operator.id })}
        />
      </View>
      {canRevoke && (
        <View className="-ml-3 mr-1.5">
          <IconButton
            icon="remove-circle-outline"
            variant="plain"
            color="danger"
            label={t('settings.operators.revokeLabel', { name: summary.displayName })}
            onPress={onRevoke}
          />
        </View>
      )}
    </View>
  );
}
