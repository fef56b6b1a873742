export type Ranked<Item> = Item & { rank: number };

/** Groups items of equal value, highest value first. Each group keeps the order of `items`. */
export function groupByDescendingValue<Item>(items: Item[], getValue: (item: Item) => number): Item[][] {
  const groupsByValue = new Map<number, Item[]>();
  for (const item of items) {
    const value = getValue(item);
    const group = groupsByValue.get(value) ?? [];
    group.push(item);
    groupsByValue.set(value, group);
  }
  return [...groupsByValue].sort(([first], [second]) => second - first).map(([, group]) => group);
}

/** Standard competition ranking (1, 2, 2, 4): the items of one group share a rank. */
export function assignRanks<Item>(groups: Item[][]): Ranked<Item>[] {
  const rankedItems: Ranked<Item>[] = [];
  for (const group of groups) {
    const rank = rankedItems.length + 1;
    rankedItems.push(...group.map((item) => ({ ...item, rank })));
  }
  return rankedItems;
}
