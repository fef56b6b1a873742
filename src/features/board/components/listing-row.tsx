import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import { useFormatters } from '@/i18n/use-formatters';
import { joinDetails } from '@/lib/join-details';
import type { Listing } from '@domain/board/listing';

import { PostCounts } from './post-counts';
import { PostThumbnail } from './post-thumbnail';
import { PriceLine } from './price-line';
import { formatPrice } from '../format-price';

export function ListingRow({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormatters();
  const navigation = useNavigation();
  const statusText = t(`board.market.statuses.${listing.saleStatus}`);

  return (
    <Touchable
      label={`${listing.title}, ${formatPrice(listing.priceKrw)}, ${statusText}`}
      onPress={() => navigation.navigate('Post', { postId: listing.id })}
      className="mb-4 flex-row gap-3.5 border-b border-border pb-4"
    >
      <PostThumbnail post={listing} size={104} />
      <View className="flex-1 justify-between gap-1">
        <View className="gap-1">
          <Text variant="bodyStrong" numberOfLines={2}>
            {listing.title}
          </Text>
          <Text variant="caption" color="tertiary" numberOfLines={1}>
            {joinDetails(t(`board.market.categories.${listing.category}`), formatTimeAgo(listing.createdAt))}
          </Text>
          <PriceLine listing={listing} variant="row" />
        </View>
        <PostCounts post={listing} />
      </View>
    </Touchable>
  );
}
