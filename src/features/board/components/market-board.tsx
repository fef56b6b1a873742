import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipBar } from '@/components/ui';
import { MARKET_CATEGORIES } from '@domain/board/types';

import { PostList } from './post-list';

const CATEGORY_FILTERS = ['all', ...MARKET_CATEGORIES] as const;

type Props = { isAvailableOnly: boolean; onClearAvailability(): void };

export function MarketBoard({ isAvailableOnly, onClearAvailability }: Props): ReactElement {
  const { t } = useTranslation();
  const [category, setCategory] = useState<(typeof CATEGORY_FILTERS)[number]>('all');

  function clearFilters(): void {
    setCategory('all');
    onClearAvailability();
  }

  return (
    <>
      <View className="pt-2.5">
        <ChipBar
          options={CATEGORY_FILTERS.map((value) => ({ value, label: t(`board.market.categories.${value}`) }))}
          value={category}
          onChange={setCategory}
        />
      </View>
      <PostList
        board="market"
        teamId={null}
        category={category === 'all' ? undefined : category}
        saleStatus={isAvailableOnly ? 'selling' : undefined}
        onClearFilters={clearFilters}
      />
    </>
  );
}
