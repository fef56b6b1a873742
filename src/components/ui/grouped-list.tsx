import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { CardRow } from './card';
import { List } from './list';
import { Section } from './section';

export type ListGroup<Item> = { title: string; caption?: string; items: Item[] };

type Row<Item> = { group: ListGroup<Item>; item: Item; itemIndex: number };

type Props<Item> = Omit<ComponentProps<typeof List<Row<Item>>>, 'data' | 'renderItem' | 'keyExtractor'> & {
  groups: ListGroup<Item>[];
  /** Unique within the item's group. */
  getItemKey(item: Item): string;
  renderItem(item: Item): ReactElement;
};

/** A virtualised list of titled cards. A group without items is not shown. */
export function GroupedList<Item>({
  groups,
  getItemKey,
  renderItem,
  ...listProps
}: Props<Item>): ReactElement {
  const rows = groups.flatMap((group) => group.items.map((item, itemIndex) => ({ group, item, itemIndex })));
  return (
    <List
      data={rows}
      keyExtractor={({ group, item }) => `${group.title}/${getItemKey(item)}`}
      renderItem={({ item: { group, item, itemIndex }, index }) => (
        <>
          {itemIndex === 0 && (
            <View className={`pb-2.5 ${index === 0 ? 'pt-1' : 'pt-section'}`}>
              <Section title={group.title} caption={group.caption} />
            </View>
          )}
          <CardRow isFirst={itemIndex === 0} isLast={itemIndex === group.items.length - 1}>
            {renderItem(item)}
          </CardRow>
        </>
      )}
      {...listProps}
    />
  );
}
