import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Text } from '@/components/ui';

import type { SeasonGroup } from '../season-groups';

export function SeasonGroupHeading({ group }: { group: SeasonGroup }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2">
      <Text role="heading" variant="bodyStrong" color="secondary" className="shrink">
        {group.name}
      </Text>
      {group.isActive ? (
        <Badge tone="success" label={t('league.list.active')} />
      ) : (
        <Badge label={t('league.list.ended')} />
      )}
    </View>
  );
}
