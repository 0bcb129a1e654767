export const MAX_CACHE_SIZE = 1000;

/**
 * Caches the results of `format`. Its arguments must be JSON values, and callers share a result.
 * A full cache is emptied, because amounts and counts have no bound.
 */
export function memoizeFormat<Args extends unknown[], Result>(format: (...args: Args) => Result) {
  const cache = new Map<string, Result>();
  return (...args: Args): Result => {
    if (cache.size >= MAX_CACHE_SIZE) cache.clear();
    const key = JSON.stringify(args);
    const result = cache.get(key) ?? format(...args);
    cache.set(key, result);
    return result;
  };
}
