/**
 * Maps `items` with at most `concurrency` calls in progress, and starts no call after one has
 * failed. A dead server therefore costs one timeout, not one per item.
 */
export async function mapConcurrently(items, concurrency, mapItem) {
  const results = new Array(items.length);
  let nextIndex = 0;

  async function runWorker() {
    while (nextIndex < items.length) {
      const index = nextIndex++;
      try {
        results[index] = await mapItem(items[index]);
      } catch (error) {
        nextIndex = items.length;
        throw error;
      }
    }
  }

  await Promise.all(Array.from({ length: concurrency }, runWorker));
  return results;
}
