/** Synchronous storage: a value is durable once `setItem` returns. Each method throws on failure. */
export type KeyValueStorage = {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
};

export type ListableStorage = KeyValueStorage & { listKeys(): string[] };
