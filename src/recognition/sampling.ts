const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

/**
 * Picks `count` items deterministically, with repeats if there are few. Multiples of the golden
 * ratio spread over a row-major grid, where a fixed stride can fall on a single column.
 */
export function sampleEvenly<Item>(items: readonly Item[], count: number): Item[] {
  if (items.length === 0) return [];
  return Array.from(
    { length: count },
    (_, index) => items[Math.floor((((index + 0.5) * GOLDEN_RATIO) % 1) * items.length)]!,
  );
}
