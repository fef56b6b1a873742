import { createHash } from 'node:crypto';

export type Random = {
  /** From 0 up to, but not including, 1. */
  drawFraction(): number;
  /** From `min` to `max`, both inclusive. */
  drawInteger(min: number, max: number): number;
  drawItem<Item>(items: readonly Item[]): Item;
  /** An item with a higher weight tends to come earlier. */
  shuffleItems<Item>(items: readonly Item[], getWeight?: (item: Item) => number): Item[];
};

/** The same `seed` always gives the same sequence. */
export function createRandom(seed: string): Random {
  let drawCount = 0;

  function drawFraction(): number {
    drawCount += 1;
    return createHash('sha256').update(`${seed}:${drawCount}`).digest().readUInt32BE() / 2 ** 32;
  }

  function drawInteger(min: number, max: number): number {
    return min + Math.floor(drawFraction() * (max - min + 1));
  }

  return {
    drawFraction,
    drawInteger,
    drawItem: (items) => getCyclicItem(items, drawInteger(0, items.length - 1)),
    shuffleItems: (items, getWeight = () => 1) =>
      items
        .map((item) => ({ item, sortKey: drawFraction() ** (1 / getWeight(item)) }))
        .sort((first, second) => second.sortKey - first.sortKey)
        .map(({ item }) => item),
  };
}

export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new RangeError(`No item at index ${index} of ${items.length} items.`);
  return item;
}
