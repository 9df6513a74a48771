/** Returns at most `maxCount` evenly spaced items, including the first and the last. */
export function sampleEvenly<Item>(items: Item[], maxCount: number): Item[] {
  const step = (items.length - 1) / (maxCount - 1);
  const sampledIndexes = new Set(
    Array.from({length: maxCount}, (_, index) => Math.round(index * step)),
  );
  return items.filter((_, index) => sampledIndexes.has(index));
}
