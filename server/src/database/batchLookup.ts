import DataLoader from "dataloader";

/**
 * Merges the lookups of one event-loop turn into one query. Nothing is cached, and the query
 * starts after each of its requests arrived, so no request sees data from before a finished write.
 */
export function createBatchLookup<Row>(
  findRows: (keys: string[]) => Promise<Row[]>,
  getKey: (row: Row) => string,
): (key: string) => Promise<Row | undefined> {
  const loader = new DataLoader<string, Row | undefined>(
    async (keys) => {
      const rows = await findRows([...new Set(keys)]);
      const rowsByKey = new Map(rows.map((row) => [getKey(row), row]));
      return keys.map((key) => rowsByKey.get(key));
    },
    { cache: false, batchScheduleFn: (dispatch) => setImmediate(dispatch) },
  );
  return (key) => loader.load(key);
}
