import { LRUCache } from 'lru-cache';

const DEFAULT_TTL_MS = 30_000;
const MAX_ENTRY_COUNT = 500;

type MemoryCache<Value> = (key: string, load: () => Promise<Value>) => Promise<Value>;

/** Concurrent reads of one key share one `load`, and a failure is not cached. */
export function createMemoryCache<Value>(ttlMs = DEFAULT_TTL_MS): MemoryCache<Value> {
  const cache = new LRUCache<string, Promise<Value>>({ max: MAX_ENTRY_COUNT, ttl: ttlMs });
  return (key, load) => {
    const cachedValue = cache.get(key);
    if (cachedValue) return cachedValue;
    const value = load();
    cache.set(key, value);
    value.catch(() => cache.delete(key));
    return value;
  };
}
