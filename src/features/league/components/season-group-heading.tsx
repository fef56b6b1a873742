import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { SeasonStatusBadge } from '@/features/season';

import type { SeasonGroup } from '../season-groups';

export function SeasonGroupHeading({ group }: { group: SeasonGroup }): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <Text role="heading" variant="bodyStrong" color="secondary" className="shrink">
        {group.name}
      </Text>
      <SeasonStatusBadge isActive={group.isActive} />
    </View>
  );
}
