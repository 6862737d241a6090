const CLIENT_COUNT = 16;

/** Calls `callback` for each of `items`, with at most CLIENT_COUNT calls in flight. */
export async function forEachConcurrently<Item>(
  items: Item[],
  callback: (item: Item, index: number) => Promise<void>,
): Promise<void> {
  const sharedIterator = items.entries();
  await Promise.all(
    Array.from({ length: CLIENT_COUNT }, async () => {
      for (const [index, item] of sharedIterator) {
        await callback(item, index);
      }
    }),
  );
}
