import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, TONES } from '@/components/ui';
import type { AlertType } from '@domain/alert/types';

import { APPEARANCE_BY_TYPE } from '../alert-appearance';

type Props = { type: AlertType };

export function AlertTypeIcon({ type }: Props): ReactElement {
  const { icon, tone } = APPEARANCE_BY_TYPE[type];
  return (
    <View className={`h-10 w-10 items-center justify-center rounded-[14px] ${TONES[tone].className}`}>
      <Icon name={icon} size={19} color={TONES[tone].color} />
    </View>
  );
}
