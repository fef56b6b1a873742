import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName, Text, type ContentColor } from '@/components/ui';
import { joinDetails } from '@/lib/join-details';

type Props = {
  title: string;
  /** One for each charted game, oldest first, for a screen reader. */
  values: (string | number)[];
  /** Whether earlier games are left out. */
  isTruncated: boolean;
  legend: { label: string; icon: IconName; color: ContentColor }[];
  children: ReactNode;
};

export function ChartFrame({ title, values, isTruncated, legend, children }: Props): ReactElement {
  const { t } = useTranslation();
  const caption = joinDetails(
    title,
    isTruncated && t('player.charts.lastGames', { gameCount: values.length }),
  );
  return (
    <View accessible role="img" aria-label={`${caption}: ${values.join(', ')}`} className="gap-2">
      {children}
      <View className="flex-row items-center gap-2.5">
        <Text variant="caption" color="tertiary" className="flex-1">
          {caption}
        </Text>
        {legend.map(({ label, icon, color }) => (
          <View key={label} className="flex-row items-center gap-1">
            <Icon name={icon} size={10} color={color} />
            <Text variant="caption" color={color}>
              {label}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
