import type { ListableStorage } from '@/platform/storage';

export function createMemoryStorage(values = new Map<string, string>()): ListableStorage {
  return {
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => void values.set(key, value),
    removeItem: (key) => void values.delete(key),
    listKeys: () => [...values.keys()],
  };
}
