import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Text, type Tone } from '@/components/ui';
import type { Listing } from '@domain/board/listing';
import type { SaleStatus } from '@domain/board/types';

import { formatPrice } from '../format-price';

const TONE_BY_STATUS: Record<SaleStatus, Tone> = { selling: 'success', reserved: 'info', sold: 'neutral' };

const VARIANTS = {
  row: { textVariant: 'section', color: 'primary', hasSellingBadge: false },
  detail: { textVariant: 'pageTitle', color: 'accent', hasSellingBadge: true },
} as const;

type Props = { listing: Listing; variant: keyof typeof VARIANTS };

export function PriceLine({ listing: { priceKrw, saleStatus }, variant }: Props): ReactElement {
  const { t } = useTranslation();
  const { textVariant, color, hasSellingBadge } = VARIANTS[variant];
  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
      {(hasSellingBadge || saleStatus !== 'selling') && (
        <Badge tone={TONE_BY_STATUS[saleStatus]} label={t(`board.market.statuses.${saleStatus}`)} />
      )}
      <Text variant={textVariant} color={color}>
        {formatPrice(priceKrw)}
      </Text>
    </View>
  );
}
