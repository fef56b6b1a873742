import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, RowGroup, Text } from '@/components/ui';

const OUTCOMES = [
  { name: 'removed', icon: 'trash', color: 'danger' },
  { name: 'kept', icon: 'archive', color: 'info' },
] as const;

export function DeletionSummary(): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {OUTCOMES.map(({ name, icon, color }) => (
        <View key={name} className="gap-1.5 p-4">
          <View className="flex-row items-center gap-2">
            <Icon name={icon} size={16} color={color} />
            <Text role="heading" variant="bodyStrong" color={color} className="flex-1">
              {t(`settings.deletion.${name}.title`)}
            </Text>
          </View>
          {t(`settings.deletion.${name}.items`, { returnObjects: true }).map((item) => (
            <View key={item} className="flex-row gap-2">
              <View className="mx-1.5 mt-2 h-1 w-1 rounded-full bg-textTertiary" />
              <Text variant="detail" color="secondary" className="flex-1">
                {item}
              </Text>
            </View>
          ))}
        </View>
      ))}
    </RowGroup>
  );
}
