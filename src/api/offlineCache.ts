import { sumBy } from "@copaviva/core/lib";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { readStoredValue, removeStoredValues, writeStoredValue } from "@/lib/storage";

/** A scope is a championship's id, or ACCOUNT_SCOPE for the user's own lists. */
export type ApiQueryKey = [owner: string, scope: string, route: string, input: object];

/** Least recently opened first, with the size in bytes of each stored query. */
type CacheIndex = { scope: string; sizes: Record<string, number> }[];

export const ACCOUNT_SCOPE = "account";
export const VISITOR = "visitor";
export const CACHE_PREFIX = "cache";

const INDEX_KEY = `${CACHE_PREFIX}:index`;
// Android cannot read back a value over 2 MB and stores 6 MB in all. The remainder is for drafts.
const MAX_ENTRY_BYTES = 1_900_000;
const MAX_TOTAL_BYTES = 3_500_000;

let cacheOwner = VISITOR;
let lastOperation = Promise.resolve();

/** Operations run one at a time, because each rewrites the index. */
function enqueueOperation(operation: () => Promise<void>): Promise<void> {
  lastOperation = lastOperation.then(operation, operation);
  return lastOperation;
}

async function readIndex(): Promise<CacheIndex> {
  return (await readStoredValue<CacheIndex>(INDEX_KEY)) ?? [];
}

function measureIndex(index: CacheIndex): number {
  return sumBy(
    index.flatMap((entry) => Object.values(entry.sizes)),
    (size) => size,
  );
}

async function removeEntries(index: CacheIndex, removed: CacheIndex): Promise<void> {
  if (removed.length > 0)
    await removeStoredValues((key) => removed.some((entry) => key in entry.sizes));
  await writeStoredValue(
    INDEX_KEY,
    index.filter((entry) => !removed.includes(entry)),
  );
}

async function storeQuery(key: string, value: string): Promise<void> {
  const [owner, scope] = JSON.parse(key.slice(CACHE_PREFIX.length + 1)) as ApiQueryKey;
  // An answer can arrive after its user has signed out.
  if (owner !== cacheOwner) return;
  const index = await readIndex();
  const entry = index.find((candidate) => candidate.scope === scope) ?? { scope, sizes: {} };
  if (!index.includes(entry)) index.push(entry);
  const byteCount = new TextEncoder().encode(key + value).length;
  entry.sizes[key] = byteCount;

  const evicted: CacheIndex = [];
  const isOverBudget = (): boolean => measureIndex(index) - measureIndex(evicted) > MAX_TOTAL_BYTES;
  for (const candidate of index) {
    if (candidate !== entry && candidate.scope !== ACCOUNT_SCOPE && isOverBudget())
      evicted.push(candidate);
  }
  if (byteCount > MAX_ENTRY_BYTES || isOverBudget()) {
    await AsyncStorage.removeItem(key);
    return;
  }
  await removeEntries(index, evicted);
  await AsyncStorage.setItem(key, value);
}

/** Storage for TanStack Query's per-query persister, bounded by evicting whole championships. */
export const offlineCache = {
  getItem: (key: string): Promise<string | null> => AsyncStorage.getItem(key),
  setItem: (key: string, value: string): Promise<void> =>
    enqueueOperation(() => storeQuery(key, value)),
  removeItem: (key: string): Promise<void> => AsyncStorage.removeItem(key),
};

export function markScopeOpened(scope: string): Promise<void> {
  return enqueueOperation(async () => {
    const index = await readIndex();
    await writeStoredValue(INDEX_KEY, [
      ...index.filter((entry) => entry.scope !== scope),
      ...index.filter((entry) => entry.scope === scope),
    ]);
  });
}

export function removeScope(scope: string): Promise<void> {
  return enqueueOperation(async () => {
    const index = await readIndex();
    await removeEntries(
      index,
      index.filter((entry) => entry.scope === scope),
    );
  });
}

export function setCacheOwner(owner: string): void {
  cacheOwner = owner;
}

export function clearOfflineCache(): Promise<void> {
  return enqueueOperation(() => removeStoredValues((key) => key.startsWith(CACHE_PREFIX)));
}
