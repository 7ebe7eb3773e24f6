const DEFAULT_BATCH_SIZE = 100;

/** Processes `items` in order, and lets input events and rendering run between the batches. */
export async function forEachBatch<Item>(
  items: readonly Item[],
  processBatch: (batchItems: Item[]) => Promise<void> | void,
  batchSize = DEFAULT_BATCH_SIZE,
): Promise<void> {
  for (let offset = 0; offset < items.length; offset += batchSize) {
    if (offset > 0) await new Promise((resolve) => setTimeout(resolve, 0));
    await processBatch(items.slice(offset, offset + batchSize));
  }
}
