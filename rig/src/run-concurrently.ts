/**
 * Runs `processItem` on each item, at most `concurrency` at a time. After a failure it takes no more
 * items, and rejects only once the running calls have settled.
 */
export async function runConcurrently<Item>(
  items: Iterable<Item> | AsyncIterable<Item>,
  concurrency: number,
  processItem: (item: Item) => Promise<unknown>
): Promise<void> {
  const queue = createQueue(items)
  const consumers = Array.from({ length: concurrency }, async () => {
    for await (const item of queue) await processItem(item)
  })
  await Promise.allSettled(consumers)
  await Promise.all(consumers)
}

/** A loop that throws closes a generator, which ends the other loops over it. */
async function* createQueue<Item>(items: Iterable<Item> | AsyncIterable<Item>) {
  for await (const item of items) yield item
}
