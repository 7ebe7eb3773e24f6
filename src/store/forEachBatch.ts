interface BatchOptions {
  batchSize?: number;
  /** Once aborted, the remaining batches are skipped. */
  signal?: Pick<AbortSignal, 'aborted'>;
}

/** Lets input events and rendering run. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Processes `items` in order, and yields to the event loop between the batches. */
export async function forEachBatch<Item>(
  items: readonly Item[],
  processBatch: (batchItems: Item[]) => Promise<void> | void,
  { batchSize = 100, signal }: BatchOptions = {},
): Promise<void> {
  for (let offset = 0; offset < items.length; offset += batchSize) {
    if (offset > 0) await yieldToEventLoop();
    if (signal?.aborted) return;
    await processBatch(items.slice(offset, offset + batchSize));
  }
}
