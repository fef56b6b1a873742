import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Icon, Text, Touchable } from '@/components/ui';

const TILES = [
  { name: 'add', icon: 'add', routeName: 'NewGame' },
  { name: 'generate', icon: 'sync', routeName: 'GenerateSchedule' },
  { name: 'paste', icon: 'clipboard-outline', routeName: 'PasteSchedule' },
] as const;

export function SchedulingTiles({ seasonId }: { seasonId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-row gap-2">
      {TILES.map(({ name, icon, routeName }) => {
        const label = t(`operator.games.actions.${name}`);
        return (
          <Touchable
            key={name}
            label={label}
            onPress={() => navigation.navigate(routeName, { seasonId })}
            className="flex-1"
          >
            <Card className="grow items-center gap-2 px-2 py-3">
              <View className="h-10 w-10 items-center justify-center rounded-full bg-accentTint">
                <Icon name={icon} color="accent" />
              </View>
              <Text variant="label" className="text-center">
                {label}
              </Text>
            </Card>
          </Touchable>
        );
      })}
    </View>
  );
}
