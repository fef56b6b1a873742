import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Icon, Text, Touchable } from '@/components/ui';

import type { QueueCounts } from '../api';
import { formatQueueCount, QUEUES } from '../queues';

export function QueueTiles({ counts }: { counts: QueueCounts | undefined }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-row gap-2">
      {QUEUES.map(({ name, icon, routeName }) => {
        const count = counts?.[name];
        const color = count ? 'accent' : 'tertiary';
        const title = t(`operator.queues.${name}`);
        const caption = t(`operator.queueCaptions.${name}`);
        return (
          <Touchable
            key={name}
            label={`${title}, ${caption} ${formatQueueCount(count)}`}
            onPress={() => navigation.navigate(routeName)}
            className="flex-1"
          >
            <Card className="grow px-3.5 pb-3.5 pt-2">
              <View className="flex-row items-center justify-between">
                <Text variant="numeralDisplay" color={color}>
                  {formatQueueCount(count)}
                </Text>
                <Icon name={icon} size={18} color={color} />
              </View>
              <Text variant="bodyStrong" numberOfLines={1} adjustsFontSizeToFit>
                {title}
              </Text>
              <Text variant="caption" color="tertiary" numberOfLines={1} adjustsFontSizeToFit>
                {caption}
              </Text>
            </Card>
          </Touchable>
        );
      })}
    </View>
  );
}
