import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, Icon, Text } from '@/components/ui';
import { useOwnMeasurements } from '@/features/auth';
import { joinDetails } from '@/lib/join-details';

export function MeasurementsCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: measurements } = useOwnMeasurements();
  const { heightCm = null, weightKg = null } = measurements ?? {};
  const measurementsText = joinDetails(
    heightCm !== null && `${heightCm} cm`,
    weightKg !== null && `${weightKg} kg`,
  );

  return (
    <Card className="flex-row items-center gap-3 py-2.5 pl-4 pr-2.5">
      <View className="flex-1 gap-0.5">
        <Text variant="bodyStrong" color={measurementsText ? 'primary' : 'secondary'}>
          {measurementsText || t(measurements ? 'player.own.noMeasurements' : 'player.own.measurements')}
        </Text>
        <View className="flex-row items-center gap-1">
          <Icon name="lock-closed" size={11} color="tertiary" />
          <Text variant="caption" color="tertiary" className="shrink">
            {t('player.own.private')}
          </Text>
        </View>
      </View>
      <Button
        size="compact"
        variant="secondary"
        label={t('player.own.edit')}
        onPress={() => navigation.navigate('EditProfile')}
      />
    </Card>
  );
}
