import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SegmentedControl } from '@/components/ui';
import { useSession } from '@/features/auth';
import type { Listing } from '@domain/board/listing';
import { SALE_STATUSES } from '@domain/board/types';

import { PriceLine } from './price-line';
import { useSetSaleStatus } from '../hooks/post-mutations';

/** The price and sale status, which the seller can change. */
export function ListingDetails({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation();
  const { userId } = useSession();
  const statusChange = useSetSaleStatus(listing.id);
  return (
    <View className="gap-3">
      <PriceLine listing={listing} variant="detail" />
      {listing.authorId === userId && (
        <SegmentedControl
          options={SALE_STATUSES.map((value) => ({ value, label: t(`board.market.statuses.${value}`) }))}
          value={statusChange.isPending ? statusChange.variables : listing.saleStatus}
          onChange={statusChange.mutate}
        />
      )}
    </View>
  );
}
